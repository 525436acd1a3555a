import { useTranslation } from 'react-i18next';

import { hasRestriction } from '../../domain/allergy/severity';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { colors } from '../../styles/tokens';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { describeDietProfile } from './describeDietProfile';
import { DietInvitation } from './DietInvitation';

/** The ways from the Cards screen to the allergy editor: one row a person, and one to add another. */
export function DietProfileLinks({ profiles }) {
  const { t, i18n } = useTranslation();
  const openEditor = useOpenEditor();
  if (profiles.length === 0) return <DietInvitation />;

  function renderProfile(profile) {
    const { title, subtitle } = describeDietProfile(profile, i18n);
    const rowProps = hasRestriction(profile)
      ? { icon: 'create-outline', subtitle: t('allergy.editProfile') }
      : { icon: 'checkmark-circle', iconColor: colors.success, subtitle };

    return (
      <ListRow
        key={profile.id}
        title={title}
        aria-label={t('allergy.personSummary', { title, subtitle: rowProps.subtitle })}
        numberOfLines={2}
        onPress={() => openEditor({ collection: 'dietProfiles', rowId: profile.id })}
        {...rowProps}
      />
    );
  }

  return (
    <ListGroup>
      {profiles.map(renderProfile)}
      <ListRow
        icon="person-add-outline"
        title={t('allergy.addPerson')}
        aria-label={t('allergy.addPerson')}
        onPress={() => openEditor({ collection: 'dietProfiles' })}
      />
    </ListGroup>
  );
}
