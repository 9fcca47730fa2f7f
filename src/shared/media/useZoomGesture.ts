import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export interface Size {
  width: number;
  height: number;
}

export interface ZoomOptions {
  /** The size of the viewport. */
  size: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onDismiss: () => void;
}

const maxScale = 5;
const doubleTapScale = 2.5;
const dismissDistance = 120;
const directionThreshold = 12;

/** Pinch and double tap zoom. A drag pans a zoomed photo; a vertical one otherwise dismisses. */
export function useZoomGesture(
  photo: Size,
  { size, isZoomed, onZoomChange, onDismiss }: ZoomOptions,
) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const fitScale = Math.min(size.width / photo.width, size.height / photo.height);

  /** Animates to `targetScale`, at the nearest offset that keeps the photo in the viewport. */
  function animateZoom(targetScale: number, targetX: number, targetY: number) {
    'worklet';
    const maxX = Math.max(0, (photo.width * fitScale * targetScale - size.width) / 2);
    const maxY = Math.max(0, (photo.height * fitScale * targetScale - size.height) / 2);
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(targetX, -maxX, maxX)));
    offsetY.set(withTiming(clamp(targetY, -maxY, maxY)));
    scheduleOnRN(onZoomChange, targetScale > 1);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      // The point between the fingers keeps its position on the screen.
      const centerX = focalX - size.width / 2;
      const centerY = focalY - size.height / 2;
      scale.set(scale.get() * scaleChange);
      offsetX.set(centerX + (offsetX.get() - centerX) * scaleChange);
      offsetY.set(centerY + (offsetY.get() - centerY) * scaleChange);
    })
    .onEnd(() => animateZoom(clamp(scale.get(), 1, maxScale), offsetX.get(), offsetY.get()));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(directionThreshold)
    .onEnd(({ x, y }) => {
      const targetScale = isZoomed ? 1 : doubleTapScale;
      const shift = targetScale - 1;
      animateZoom(targetScale, (size.width / 2 - x) * shift, (size.height / 2 - y) * shift);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(() => animateZoom(clamp(scale.get(), 1, maxScale), offsetX.get(), offsetY.get()));

  const dismiss = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetY([-directionThreshold, directionThreshold])
    .failOffsetX([-directionThreshold, directionThreshold])
    .onChange(({ translationY }) => offsetY.set(translationY))
    .onEnd(({ translationY }, isCompleted) => {
      if (isCompleted && Math.abs(translationY) > dismissDistance) {
        scheduleOnRN(onDismiss);
      } else {
        offsetY.set(withTiming(0));
      }
    });

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return { gesture: Gesture.Simultaneous(pinch, doubleTap, pan, dismiss), style };
}
