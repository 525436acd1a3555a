import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../common/ConfirmDialog';

/** Asks the question in `title`. On confirmation it calls `onDismiss`, then `onDelete`. */
export function DeleteDialog({ title, message, onDelete, onDismiss, children }) {
  const { t } = useTranslation();

  function confirmDeletion() {
    onDismiss();
    onDelete();
  }

  return (
    <ConfirmDialog
      isDestructive
      icon="trash-outline"
      title={title}
      message={message ?? t('common.irreversible')}
      confirmLabel={t('common.confirmDelete')}
      onConfirm={confirmDeletion}
      onDismiss={onDismiss}
    >
      {children}
    </ConfirmDialog>
  );
}
