import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RestrictionFields } from '../components/allergy/RestrictionFields';
import { ChipField } from '../components/forms/ChipField';
import { EditorScreen } from '../components/forms/EditorScreen';
import { TextField } from '../components/forms/TextField';
import { listPersonTypes } from '../domain/allergy/listPersonTypes';
import { hasJapaneseScript } from '../domain/cards/readability';
import {
  dietProfileFormSchema,
  getDietProfileFormValues,
} from '../domain/schemas/dietProfileFormSchema';
import { useEditorForm } from '../hooks/useEditorForm';
import { useActiveTrip, useTripStore } from '../hooks/useStores';

export function AllergyEditorScreen({ route }) {
  const { rowId, initialValues } = route.params;
  const { t } = useTranslation();
  const saveRow = useTripStore((state) => state.saveRow);
  const deleteRow = useTripStore((state) => state.deleteRow);
  // The profiles at opening, so that a save does not change the options while the screen closes.
  const [profiles] = useState(useActiveTrip().dietProfiles);
  const savedProfile = profiles.find((profile) => profile.id === rowId);
  const personTypes = listPersonTypes(profiles, savedProfile);
  const form = useEditorForm(dietProfileFormSchema, {
    ...getDietProfileFormValues(savedProfile, personTypes[0]),
    ...initialValues,
  });

  return (
    <EditorScreen
      title={t('allergy.title')}
      form={form}
      onSave={(profile) => saveRow('dietProfiles', rowId, profile)}
      deletion={
        savedProfile && {
          label: t('allergy.delete'),
          title: t('allergy.deleteTitle'),
          onDelete: () => deleteRow('dietProfiles', rowId),
        }
      }
    >
      <ChipField
        name="personType"
        label={t('allergy.personType')}
        options={personTypes.map((value) => ({ value, label: t(`allergy.personTypes.${value}`) }))}
      />
      <TextField
        name="personName"
        label={t('allergy.personName')}
        placeholder={t('allergy.personNamePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        getWarning={(text) => hasJapaneseScript(text) && t('allergy.personNameWarning')}
      />
      <RestrictionFields />
    </EditorScreen>
  );
}
