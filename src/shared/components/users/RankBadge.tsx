import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop, Text as SvgText } from 'react-native-svg';
import { colors, fonts, gradients } from '../../theme/tokens';

const tierGradients = [gradients.bronze, gradients.silver, gradients.gold, gradients.ice];
const tiersPerGradient = 4;
const shieldPath = 'M10 0l10 3.4v8.2c0 5.4-3.9 10-10 12.4C3.9 21.6 0 17 0 11.6V3.4z';

function getRankGradient(tier: number) {
  return tierGradients[Math.floor((tier - 1) / tiersPerGradient)] ?? gradients.bronze;
}

/** A shield with the tier number. `size` is its height. */
export function RankBadge({ tier, size = 18 }: { tier: number; size?: number }) {
  const { t } = useTranslation();
  const id = useId();
  const [startColor, endColor] = getRankGradient(tier);

  return (
    <View accessible role="img" aria-label={t('rankTier', { tier })}>
      <Svg aria-hidden width={(size * 20) / 24} height={size} viewBox="0 0 20 24">
        <Defs>
          <LinearGradient id={id} x1="0%" y1="0%" x2="100%" y2="100%">
            <Stop offset={0} stopColor={startColor} />
            <Stop offset={1} stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Path d={shieldPath} fill={`url(#${id})`} />
        <SvgText
          transform="translate(10 15.6)"
          textAnchor="middle"
          fontFamily={fonts.headingExtraBold}
          fontSize={12}
          fill={colors.background}
        >
          {tier}
        </SvgText>
      </Svg>
    </View>
  );
}
