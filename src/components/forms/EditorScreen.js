import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { useGuardedAction } from '../../hooks/useGuardedAction';
import { spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { DeleteButton } from './DeleteButton';
import { FormScrollView } from './FormScrollView';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

/**
 * The frame of every editor. `form` comes from `useEditorForm`, and `onSave(values)` receives the
 * schema's output. The screen closes when `onSave` or `deletion.onDelete` resolves, and keeps the
 * form when one rejects. `deletion` holds the props of a DeleteButton, and `secondarySave` the
 * `label`, `icon` and `onSave` of a second button. Either may replace going back with `closeScreen`.
 */
export function EditorScreen({ title, form, onSave, secondarySave, deletion, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useGuardedAction();
  const isFinishedRef = useRef(false);

  async function finishEditing(action, closeScreen = navigation.goBack) {
    // A second tap can arrive during the closing transition.
    if (isFinishedRef.current) return;
    if (await runAction(action)) {
      isFinishedRef.current = true;
      closeScreen();
    }
  }

  function submitForm(saveValues, closeScreen) {
    return form.handleSubmit((values) => finishEditing(() => saveValues(values), closeScreen))();
  }

  return (
    <FormProvider {...form}>
      <Screen
        isScrollable={false}
        header={<ScreenHeader title={title} />}
        footer={<Button label={t('common.save')} onPress={() => submitForm(onSave)} />}
      >
        <FormScrollView>
          {children}
          {(secondarySave || deletion) && <Divider style={styles.divider} />}
          {secondarySave && (
            <Button
              variant="secondary"
              icon={secondarySave.icon}
              label={secondarySave.label}
              onPress={() => submitForm(secondarySave.onSave, secondarySave.closeScreen)}
            />
          )}
          {deletion && (
            <DeleteButton
              {...deletion}
              onDelete={() => finishEditing(deletion.onDelete, deletion.closeScreen)}
            />
          )}
        </FormScrollView>
      </Screen>
      <UnsavedChangesGuard isFinishedRef={isFinishedRef} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  divider: { marginVertical: spacing.sm },
});
