import { useTranslation } from 'react-i18next';

import { colors } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { OpenSystemSettingsButton } from './OpenSystemSettingsButton';

export function CameraDeniedDialog({ onDismiss }) {
  const { t } = useTranslation();

  return (
    <Dialog
      icon="camera"
      iconColor={colors.warning}
      title={t('passport.image.cameraDeniedTitle')}
      message={t('passport.image.cameraDeniedMessage')}
      actions={[
        <Button key="close" variant="secondary" label={t('common.close')} onPress={onDismiss} />,
        <OpenSystemSettingsButton key="settings" onOpened={onDismiss} />,
      ]}
      onDismiss={onDismiss}
    />
  );
}
