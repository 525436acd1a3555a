import { useCallback } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { getItemSeverity } from '../domain/allergy/severity';

/** Reads and changes the picked items of the enclosing diet profile form. */
export function usePickedItems() {
  const { clearErrors, getValues, setValue } = useFormContext();
  const [itemIds, severity, severityOverrides] = useWatch({
    name: ['items', 'severity', 'severityOverrides'],
  });

  // An item without an override follows the profile's severity.
  const setItemSeverity = useCallback(
    (itemId, itemSeverity) => {
      const overrides = { ...getValues('severityOverrides'), [itemId]: itemSeverity };
      if (itemSeverity === getValues('severity')) delete overrides[itemId];
      setValue('severityOverrides', overrides, { shouldDirty: true });
      clearErrors('severity');
    },
    [clearErrors, getValues, setValue],
  );

  const toggleItem = useCallback(
    (itemId) => {
      const pickedIds = getValues('items');
      const nextIds = pickedIds.includes(itemId)
        ? pickedIds.filter((id) => id !== itemId)
        : [...pickedIds, itemId];
      setValue('items', nextIds, { shouldDirty: true });
      setItemSeverity(itemId, getValues('severity'));
      clearErrors('items');
    },
    [clearErrors, getValues, setItemSeverity, setValue],
  );

  /** Returns null for an item that is not picked or has no severity yet. */
  function getSeverity(itemId) {
    return itemIds.includes(itemId)
      ? getItemSeverity({ severity, severityOverrides }, itemId)
      : null;
  }

  return { itemIds, getSeverity, setItemSeverity, toggleItem };
}
