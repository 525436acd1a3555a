import { useTranslation } from 'react-i18next';

import { describeDietProfile } from '../allergy/describeDietProfile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { FormSection } from '../forms/FormSection';
import { AddRowButton } from './AddRowButton';
import { COLLECTION_ICONS } from './collectionIcons';

/** A trip's diet `profiles`. `willCopyProfiles` is true for an unsaved trip that follows another. */
export function DietSection({ profiles, willCopyProfiles, onOpenRow }) {
  const { t, i18n } = useTranslation();

  return (
    <FormSection {...COLLECTION_ICONS.dietProfiles} title={t('tripEditor.diet')}>
      {willCopyProfiles && <Notice message={t('tripEditor.dietCopied')} />}
      {profiles.length > 0 && (
        <ListGroup>
          {profiles.map((profile) => (
            <ListRow
              key={profile.id}
              {...describeDietProfile(profile, i18n)}
              numberOfLines={2}
              onPress={() => onOpenRow(profile.id)}
            />
          ))}
        </ListGroup>
      )}
      <AddRowButton label={t('tripEditor.addDiet')} onPress={() => onOpenRow()} />
    </FormSection>
  );
}
