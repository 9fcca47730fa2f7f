import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../../shared/components/Text';
import { colors } from '../../../shared/theme/tokens';
import { useSecondsLeft } from '../hooks/useSecondsLeft';
import type { Game } from '../services/gamesApi';

const size = 44;
const ring = { cx: size / 2, cy: size / 2, r: 20, strokeWidth: 3.5, fill: 'none' };
const circumference = 2 * Math.PI * ring.r;
const urgentSeconds = 15;

/** The seconds left in the turn, inside a ring that empties. */
export function TurnClock({ game }: { game: Game }) {
  const { t } = useTranslation('games');
  const { turnSeconds } = game.rules;
  const secondsLeft = Math.min(useSecondsLeft(game.deadline), turnSeconds);
  const isUrgent = secondsLeft <= urgentSeconds;

  return (
    <View
      accessible
      role="timer"
      aria-label={t('game.secondsLeft', { count: secondsLeft })}
      className="items-center justify-center"
    >
      <Svg aria-hidden width={size} height={size}>
        <Circle {...ring} stroke={colors.elevatedBackground} />
        <Circle
          {...ring}
          stroke={isUrgent ? colors.destructive : colors.primary}
          strokeLinecap="round"
          strokeDasharray={[(circumference * secondsLeft) / turnSeconds, circumference]}
          transform={`rotate(-90 ${ring.cx} ${ring.cy})`}
        />
      </Svg>
      <Text
        variant="label"
        color={isUrgent ? 'destructive' : 'textPrimary'}
        allowFontScaling={false}
        className="absolute"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {secondsLeft}
      </Text>
    </View>
  );
}
