import { useEffect, useState } from 'react';

import { createStores } from '../store/createStores';

/** Opens the database and loads the stores. Returns `{ stores, error, retry }`. */
export function useStartup(services) {
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState({});

  useEffect(() => {
    createStores(services).then(
      (stores) => setResult({ stores }),
      (error) => setResult({ error }),
    );
  }, [services, attemptCount]);

  return { ...result, retry: () => setAttemptCount(attemptCount + 1) };
}
