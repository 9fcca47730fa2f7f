import { Image, View } from 'react-native';
import stadiumImage from '../../../assets/images/stadium.jpg';
import { Gradient } from '../../../shared/components/Gradient';
import { colors } from '../../../shared/theme/tokens';

const imageAspectRatio = 4 / 3;
const fadeColors = [colors.background, colors.background, colors.background] as const;

/** Fills its parent's height with the left part of the stadium, fading out towards the bottom. */
export function StadiumBackground() {
  return (
    <View aria-hidden className="absolute inset-x-0 -bottom-[24%] top-0 overflow-hidden">
      {/* The image ends above the gradient, whose edge can cover only part of a pixel row. */}
      <View
        className="h-full min-w-full self-start pb-0.5"
        style={{ aspectRatio: imageAspectRatio }}
      >
        <Image source={stadiumImage} style={{ width: '100%', height: '100%' }} />
      </View>
      <Gradient direction="vertical" colors={fadeColors} opacities={[0, 0.3, 1]} />
    </View>
  );
}
