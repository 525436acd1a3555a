import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useGuardedAction } from '../../hooks/useGuardedAction';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { DeleteButton } from './DeleteButton';
import { FormScrollView } from './FormScrollView';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

/**
 * The frame of every editor. `form` comes from `useEditorForm`, and `onSave(values)` receives the
 * schema's output. The screen closes when `onSave` or `deletion.onDelete` resolves, and keeps the
 * form when one rejects. `deletion` holds the props of a DeleteButton.
 */
export function EditorScreen({ title, form, onSave, deletion, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useGuardedAction();
  const isFinishedRef = useRef(false);

  async function finishEditing(action) {
    // A second tap can arrive during the closing transition.
    if (isFinishedRef.current) return;
    if (await runAction(action)) {
      isFinishedRef.current = true;
      navigation.goBack();
    }
  }

  function submitForm() {
    return form.handleSubmit((values) => finishEditing(() => onSave(values)))();
  }

  return (
    <FormProvider {...form}>
      <Screen
        isScrollable={false}
        header={<ScreenHeader title={title} />}
        footer={<Button label={t('common.save')} onPress={submitForm} />}
      >
        <FormScrollView>
          {children}
          {deletion && (
            <DeleteButton {...deletion} onDelete={() => finishEditing(deletion.onDelete)} />
          )}
        </FormScrollView>
      </Screen>
      <UnsavedChangesGuard isFinishedRef={isFinishedRef} />
    </FormProvider>
  );
}
