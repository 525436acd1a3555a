import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasRestriction } from '../../domain/allergy/severity';
import { ListGroup } from '../common/ListGroup';
import { Notice } from '../common/Notice';
import { SwitchRow } from '../common/SwitchRow';
import { AllergenField } from './AllergenField';
import { AllergyCardPreview } from './AllergyCardPreview';
import { FreeTextField } from './FreeTextField';
import { ItemSeverityList } from './ItemSeverityList';
import { SeverityField } from './SeverityField';

/** The "no restrictions" switch, and the fields that it hides. Their values stay until a save. */
export function RestrictionFields() {
  const { t } = useTranslation();
  const { getValues } = useFormContext();
  const {
    field: { value: hasNoRestrictions, onChange },
  } = useController({ name: 'hasNoRestrictions' });

  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('allergy.noRestrictions')}
          subtitle={hasNoRestrictions ? t('allergy.noRestrictionsHint') : undefined}
          value={hasNoRestrictions}
          onChange={onChange}
        />
      </ListGroup>
      {hasNoRestrictions && hasRestriction(getValues()) && (
        <Notice tone="warning" message={t('allergy.noRestrictionsWarning')} />
      )}
      {!hasNoRestrictions && (
        <>
          <AllergenField />
          <SeverityField />
          <ItemSeverityList />
          <FreeTextField />
          <AllergyCardPreview />
        </>
      )}
    </>
  );
}
