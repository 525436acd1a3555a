import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ShowModeControl } from '../cards/ShowModeControl';
import { ShowModeFrame } from '../cards/ShowModeFrame';

/** A ShowModeFrame whose only navigation control is Close. */
export function PassportShowFrame(frameProps) {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const closeControl = (
    <ShowModeControl isIconOnly icon="close" label={t('common.close')} onPress={() => goBack()} />
  );

  return <ShowModeFrame navigationControls={closeControl} {...frameProps} />;
}
