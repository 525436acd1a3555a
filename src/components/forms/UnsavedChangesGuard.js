import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../common/ConfirmDialog';

/** Asks before the screen closes with unsaved changes, unless `isFinishedRef.current` is true. */
export function UnsavedChangesGuard({ isFinishedRef }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isFinishedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  if (!blockedAction) return null;

  return (
    <ConfirmDialog
      isDestructive
      icon="create-outline"
      title={t('editor.discardTitle')}
      message={t('editor.discardMessage')}
      cancelLabel={t('editor.keepEditing')}
      confirmLabel={t('editor.discard')}
      onConfirm={discardChanges}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
