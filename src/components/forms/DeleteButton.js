import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';

/** A button that calls `onDelete` after the user confirms the question in `title`. */
export function DeleteButton({ label, title, message, onDelete }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <Button
        variant="dangerTonal"
        icon="trash-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          icon="trash-outline"
          title={title}
          message={message ?? t('common.irreversible')}
          confirmLabel={t('common.confirmDelete')}
          onConfirm={confirmDeletion}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
