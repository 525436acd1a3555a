import { useState } from 'react';

import { useGuardedAction } from './useGuardedAction';

/**
 * `useGuardedAction` for slow actions. `runNamedAction(name, action, messages)` sets
 * `pendingActionName` to `name` while `action` runs; it is null otherwise.
 */
export function usePendingAction() {
  const runAction = useGuardedAction();
  const [pendingActionName, setPendingActionName] = useState(null);

  function runNamedAction(name, action, messages) {
    return runAction(async () => {
      setPendingActionName(name);
      try {
        await action();
      } finally {
        setPendingActionName(null);
      }
    }, messages);
  }

  return { pendingActionName, runNamedAction };
}
