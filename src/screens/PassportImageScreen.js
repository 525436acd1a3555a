import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { ShowModeControl } from '../components/cards/ShowModeControl';
import { PassportImage } from '../components/passport/PassportImage';
import { PassportShowFrame } from '../components/passport/PassportShowFrame';
import { usePassport } from '../hooks/useStores';
import { useShowModeLayout } from '../hooks/useShowModeLayout';
import { useZoomGesture } from '../hooks/useZoomGesture';

const ZOOM_FACTOR = 2;

export function PassportImageScreen() {
  const { t } = useTranslation();
  const { imageUri } = usePassport();
  const { isLandscape, areControlsIconOnly } = useShowModeLayout();
  const { gesture, contentStyle, onLayout, zoomBy } = useZoomGesture();

  return (
    <PassportShowFrame
      isLandscape={isLandscape}
      displayControls={
        <>
          <ShowModeControl
            icon="remove"
            label={t('passport.image.zoomOut')}
            isIconOnly={areControlsIconOnly}
            onPress={() => zoomBy(1 / ZOOM_FACTOR)}
          />
          <ShowModeControl
            icon="add"
            label={t('passport.image.zoomIn')}
            isIconOnly={areControlsIconOnly}
            onPress={() => zoomBy(ZOOM_FACTOR)}
          />
        </>
      }
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport} onLayout={onLayout}>
          <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
            <PassportImage uri={imageUri} />
          </Animated.View>
        </View>
      </GestureDetector>
    </PassportShowFrame>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
