import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Returns `transform` with its offsets limited so that the content still fills `viewport`. */
function clampTransform({ scale, x, y }, viewport) {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Returns `transform` scaled by `factor` around the viewport's point `focalX`, `focalY`. */
function scaleTransform(transform, viewport, { factor, focalX, focalY }) {
  'worklet';
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  const x = transform.x * ratio + (focalX - viewport.width / 2) * (1 - ratio);
  const y = transform.y * ratio + (focalY - viewport.height / 2) * (1 - ratio);
  return clampTransform({ scale, x, y }, viewport);
}

/**
 * Pinch, drag and double-tap zoom. The viewport takes `gesture` and `onLayout`, and its content
 * takes `contentStyle`. `zoomBy(factor)` serves users who cannot pinch.
 */
export function useZoomGesture() {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(
      scaleTransform(transform.get(), viewport.get(), { factor: scaleChange, focalX, focalY }),
    );
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, viewport.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const factor = transform.get().scale > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE;
      const zoom = { factor, focalX: x, focalY: y };
      transform.set(withTiming(scaleTransform(transform.get(), viewport.get(), zoom)));
    });

  const contentStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    contentStyle,
    onLayout({ nativeEvent: { layout } }) {
      viewport.set({ width: layout.width, height: layout.height });
    },
    zoomBy(factor) {
      const { width, height } = viewport.get();
      const zoom = { factor, focalX: width / 2, focalY: height / 2 };
      transform.set(withTiming(scaleTransform(transform.get(), viewport.get(), zoom)));
    },
  };
}
