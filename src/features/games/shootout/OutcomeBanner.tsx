import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { getPlatform } from '../../../platform/platform';
import { Gradient } from '../../../shared/components/Gradient';
import { Text } from '../../../shared/components/Text';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { colors, gradients } from '../../../shared/theme/tokens';
import type { Kick } from './useKickReplay';

const opponentGradient = [colors.opponentPiece, colors.accentCoral] as const;

/** Gold if the kick went the viewer's way, and in the opponent's color otherwise. */
export function OutcomeBanner({ kick }: { kick: Kick }) {
  const { t } = useTranslation('games');
  const message = t(`shootout.outcomes.${kick.outcome}`);
  const isFavorable = (kick.outcome === 'goal') === kick.isViewerShooter;

  useAnnouncement(message);
  useEffect(() => {
    getPlatform().haptics.playEffect(isFavorable ? 'success' : 'error');
  }, [message, isFavorable]);

  return (
    <Animated.View
      entering={ZoomIn}
      style={{ position: 'absolute', bottom: '7%', alignSelf: 'center' }}
    >
      <View
        className="overflow-hidden rounded-tag bg-rewardAccent px-8 py-1.5"
        style={{ transform: [{ rotate: '-4deg' }] }}
      >
        <Gradient colors={isFavorable ? gradients.gold : opponentGradient} />
        <Text variant="display" color="background" allowFontScaling={false}>
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}
