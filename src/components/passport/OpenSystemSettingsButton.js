import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { Button } from '../common/Button';

export function OpenSystemSettingsButton({ onOpened }) {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const runAction = useGuardedAction();

  async function openSettings() {
    const failureMessage = t('errors.systemSettingsFailed');
    if (await runAction(openSystemSettings, { failureMessage })) onOpened?.();
  }

  return <Button label={t('passport.openSystemSettings')} onPress={openSettings} />;
}
