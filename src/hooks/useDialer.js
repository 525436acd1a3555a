import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';

/**
 * Returns `{ status, openDialer }` for `phone`. `status` is `pending`, `available`, `unavailable` or
 * `failed`; `openDialer()` resolves with whether the phone's dialer opened.
 */
export function useDialer(phone) {
  const { dialer } = useServices();
  const [status, setStatus] = useState('pending');

  useEffect(() => {
    dialer.canCall(phone).then((canCall) => setStatus(canCall ? 'available' : 'unavailable'));
  }, [dialer, phone]);

  async function openDialer() {
    setStatus('pending');
    try {
      await dialer.openDialer(phone);
      return true;
    } catch {
      setStatus('failed');
      return false;
    }
  }

  return { status, openDialer };
}
