import { useState } from 'react';

import { Button } from '../common/Button';
import { DeleteDialog } from './DeleteDialog';

/** A button that calls `onDelete` after the user confirms the question in `title`. */
export function DeleteButton({ label, title, message, onDelete }) {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="dangerTonal"
        icon="trash-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteDialog
          title={title}
          message={message}
          onDelete={onDelete}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
