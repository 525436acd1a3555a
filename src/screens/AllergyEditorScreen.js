import { useTranslation } from 'react-i18next';

import { RestrictionFields } from '../components/allergy/RestrictionFields';
import { ChipField } from '../components/forms/ChipField';
import { EditorScreen } from '../components/forms/EditorScreen';
import { TextField } from '../components/forms/TextField';
import { listPersonTypes } from '../domain/allergy/listPersonTypes';
import { hasJapaneseScript } from '../domain/cards/readability';
import {
  convertToFormValues,
  dietProfileFormSchema,
  prefillDietProfile,
} from '../domain/schemas/dietProfileFormSchema';
import { useRowEditor } from '../hooks/useRowEditor';

export function AllergyEditorScreen() {
  const { t } = useTranslation();
  const { trip, savedRow, editorProps } = useRowEditor(
    'dietProfiles',
    dietProfileFormSchema,
    prefillDietProfile,
    convertToFormValues,
  );
  const personTypes = listPersonTypes(trip.dietProfiles, savedRow);

  return (
    <EditorScreen {...editorProps}>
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
