import { useTranslation } from 'react-i18next';

import { colors } from '../../styles/tokens';
import { Button } from './Button';
import { Dialog } from './Dialog';

/** A Dialog with a cancel button and a confirm button. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onDismiss,
  ...dialogProps
}) {
  const { t } = useTranslation();

  return (
    <Dialog
      iconColor={isDestructive ? colors.danger : colors.accent}
      onDismiss={onDismiss}
      actions={[
        <Button
          key="cancel"
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onDismiss}
        />,
        <Button
          key="confirm"
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={onConfirm}
        />,
      ]}
      {...dialogProps}
    />
  );
}
