import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import companionRelations from '../../data/companionRelations.json';
import occupations from '../../data/occupations.json';
import { getTranslation } from '../../data/pickLists';
import { TRIP_PURPOSES } from '../../domain/schemas/tripSchema';
import { findTripWarning } from '../../domain/trips/textWarnings';
import { capitalizeText } from '../../utils/formatText';
import { CardTextField } from '../forms/CardTextField';
import { FormSection } from '../forms/FormSection';
import { PickerField } from '../forms/PickerField';
import { PickListField } from '../forms/PickListField';
import { COLLECTION_ICONS } from './collectionIcons';
import { CompanionCountField } from './CompanionCountField';

// A relation is stored in lower case, as the immigration card prints it inside a sentence.
function listOptions(records, language) {
  return records.map((record) => ({
    value: record.id,
    label: capitalizeText(getTranslation(record, language)),
  }));
}

/** The trip's fields that only the immigration card uses. A field is cleared when it is hidden. */
export function ImmigrationFields() {
  const { t, i18n } = useTranslation();
  const { setValue } = useFormContext();
  const purpose = useWatch({ name: 'purpose', exact: true });
  const companionCount = useWatch({ name: 'companionCount' });
  const clearField = (name) => setValue(name, null, { shouldDirty: true, shouldValidate: true });

  return (
    <FormSection
      {...COLLECTION_ICONS.trip}
      title={t('tripEditor.immigration')}
      hint={t('tripEditor.immigrationHint')}
    >
      <PickerField
        name="purpose"
        label={t('tripEditor.purpose')}
        options={TRIP_PURPOSES.map((value) => ({ value, label: t(`purposes.${value}`) }))}
        onChange={() => clearField('purposeNote')}
      />
      {purpose === 'other' && (
        <CardTextField
          name="purposeNote"
          label={t('tripEditor.purposeNote')}
          placeholder={t('tripEditor.purposeNotePlaceholder')}
          findWarning={findTripWarning}
        />
      )}
      <PickListField
        name="occupation"
        label={t('tripEditor.occupation')}
        placeholder={t('tripEditor.occupationPlaceholder')}
        options={listOptions(occupations, i18n.language)}
        findWarning={findTripWarning}
      />
      <CompanionCountField onChange={(count) => count === 0 && clearField('companionRelation')} />
      {companionCount > 0 && (
        <PickListField
          name="companionRelation"
          label={t('tripEditor.relation')}
          placeholder={t('tripEditor.relationPlaceholder')}
          options={listOptions(companionRelations, i18n.language)}
          findWarning={findTripWarning}
        />
      )}
    </FormSection>
  );
}
