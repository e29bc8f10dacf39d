import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch or double-tap to zoom, and drag to move. */
export default function ZoomableImage(imageProps) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function moveImage(changeX, changeY) {
    'worklet';
    const maxX = (width * (scale.get() - 1)) / 2;
    const maxY = (height * (scale.get() - 1)) / 2;
    const { x, y } = offset.get();
    offset.set({ x: clamp(x + changeX, -maxX, maxX), y: clamp(y + changeY, -maxY, maxY) });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
      moveImage(0, 0);
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => moveImage(changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
        offset.set(withTiming({ x: 0, y: 0 }));
      }),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            {...imageProps}
            contentFit="contain"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
