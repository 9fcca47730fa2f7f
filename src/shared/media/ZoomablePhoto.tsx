import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { Photo } from './photo';
import { PhotoImage } from './PhotoImage';
import { useZoomGesture, type ZoomOptions } from './useZoomGesture';

interface ZoomablePhotoProps extends ZoomOptions {
  photo: Photo;
  label: string;
}

/** One page of the viewer. The thumbnail, which is cached, shows until the full image covers it. */
export function ZoomablePhoto({ photo, label, ...zoomOptions }: ZoomablePhotoProps) {
  const { gesture, style } = useZoomGesture(photo, zoomOptions);
  const { width, height } = zoomOptions.size;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View accessible role="img" aria-label={label} style={{ width, height, overflow: 'hidden' }}>
        <Animated.View style={[{ flex: 1 }, style]}>
          <PhotoImage photo={photo} resizeMode="contain" />
          <PhotoImage photo={photo} resizeMode="contain" size="full" isFailureHidden />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
