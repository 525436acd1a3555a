import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useAuthenticationLabels } from '../../hooks/useAuthenticationLabels';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { usePassportLockStore, usePreferenceStore } from '../../hooks/useStores';
import { colors } from '../../styles/tokens';
import { ListGroup } from '../common/ListGroup';
import { SwitchRow } from '../common/SwitchRow';

/** Shows the lock's switch on a phone with biometrics, and whenever the lock is on. */
export function PassportLockSwitch() {
  const { t } = useTranslation();
  const { authenticator } = useServices();
  const runAction = useGuardedAction();
  const labels = useAuthenticationLabels();
  const isLockEnabled = usePreferenceStore((state) => state.settings.passportLock);
  const setLockEnabled = usePassportLockStore((state) => state.setLockEnabled);
  // Nearly every phone has the hardware, so assuming it avoids a layout shift.
  const [hasBiometricHardware, setHasBiometricHardware] = useState(true);

  useEffect(() => {
    authenticator.hasBiometricHardware().then(setHasBiometricHardware);
  }, [authenticator]);

  if (!hasBiometricHardware && !isLockEnabled) return null;

  return (
    <ListGroup>
      <SwitchRow
        icon={isLockEnabled ? 'lock-closed' : 'lock-open'}
        iconColor={isLockEnabled ? colors.success : colors.accent}
        title={t('passport.lock.switch')}
        subtitle={t('passport.lock.switchHint')}
        value={isLockEnabled}
        onChange={(isEnabled) => runAction(() => setLockEnabled(isEnabled, labels))}
      />
    </ListGroup>
  );
}
