import { useTranslation } from 'react-i18next';

import { Notice } from '../components/common/Notice';
import { DateTimeField } from '../components/forms/DateTimeField';
import { EditorScreen } from '../components/forms/EditorScreen';
import { FieldRow } from '../components/forms/FieldRow';
import { TextField } from '../components/forms/TextField';
import labels from '../data/passportLabels.json';
import { hasJapaneseScript } from '../domain/cards/readability';
import { useExpiryWarning } from '../hooks/useExpiryWarning';
import { usePassportForm } from '../hooks/usePassportForm';
import { usePassportStore, useToday } from '../hooks/useStores';

const SUGGESTED_BIRTH_DATE = '1980-01-01';
// These ask the keyboard's dictionary and the system's autofill not to keep what is typed.
const PRIVATE_INPUT_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  spellCheck: false,
};

export function PassportEditorScreen() {
  const { t, i18n } = useTranslation();
  const form = usePassportForm();
  const today = useToday();
  const describeExpiry = useExpiryWarning();
  const saveFields = usePassportStore((state) => state.saveFields);

  const getScriptWarning = (text) => hasJapaneseScript(text) && t('passport.editor.scriptWarning');
  const getFutureWarning = (date) => date > today && t('passport.editor.futureWarning');
  const getFieldProps = (name) => ({ name, label: labels[name][i18n.language] });
  const getTextProps = (name) => ({
    ...getFieldProps(name),
    ...PRIVATE_INPUT_PROPS,
    autoCapitalize: 'characters',
    keyboardType: 'ascii-capable',
  });
  const getDateProps = (name) => ({ ...getFieldProps(name), isYearFirst: true, isClearable: true });

  return (
    <EditorScreen title={t('passport.editor.title')} form={form} onSave={saveFields}>
      <Notice icon="shield-checkmark" message={t('passport.editor.hint')} />
      <FieldRow>
        <TextField
          {...getTextProps('number')}
          placeholder={t('passport.editor.example', { value: 'TK1234567' })}
        />
        <TextField
          {...getTextProps('nationality')}
          placeholder={t('passport.editor.example', { value: 'JPN' })}
        />
      </FieldRow>
      <FieldRow>
        <TextField
          {...getTextProps('surname')}
          placeholder={t('passport.editor.example', { value: 'YAMADA' })}
          getWarning={getScriptWarning}
        />
        <TextField
          {...getTextProps('givenNames')}
          placeholder={t('passport.editor.example', { value: 'HANAKO' })}
          getWarning={getScriptWarning}
        />
      </FieldRow>
      <DateTimeField
        {...getDateProps('birthDate')}
        suggestedValue={SUGGESTED_BIRTH_DATE}
        dependentFields={['issueDate']}
        getWarning={getFutureWarning}
      />
      <DateTimeField
        {...getDateProps('issueDate')}
        dependentFields={['expiryDate']}
        getWarning={getFutureWarning}
      />
      <DateTimeField
        {...getDateProps('expiryDate')}
        getWarning={(date) => describeExpiry(date)?.message}
      />
      <TextField {...getTextProps('authority')} getWarning={getScriptWarning} />
    </EditorScreen>
  );
}
