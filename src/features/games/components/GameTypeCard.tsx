import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Glow } from '../../../shared/components/Glow';
import { Skeleton, SkeletonGroup } from '../../../shared/components/states/Skeleton';
import { Text } from '../../../shared/components/Text';
import type { ColorName } from '../../../shared/theme/tokens';
import { type GameType, gameTypes } from '../services/gamesApi';
import { GameArt } from './GameArt';

const glowColors: Record<GameType, ColorName> = {
  backgammon: 'primaryStrong',
  penaltyShootout: 'pitchLight',
  fourInARow: 'opponentPieceEdge',
};

/** A game's artwork and name, above a row of actions. */
export function GameTypeCard({ type, children }: { type: GameType; children: ReactNode }) {
  const { t } = useTranslation('games');
  return (
    <Card className="gap-3.5">
      <Glow size={320} color={glowColors[type]} opacity={0.3} className="-left-28 -top-28" />
      <View className="flex-row items-center gap-3.5">
        <GameArt type={type} size={72} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="heading">
            {t(`names.${type}`)}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {t(`taglines.${type}`)}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2.5">{children}</View>
    </Card>
  );
}

export function GameTypeSkeleton() {
  return (
    <SkeletonGroup count={gameTypes.length}>
      <Card className="gap-3.5">
        <View className="flex-row items-center gap-3.5">
          <Skeleton className="h-[72px] w-[72px] rounded-card" />
          <View className="flex-1 gap-3">
            <Skeleton className="h-4 w-3/5 rounded-full" />
            <Skeleton className="h-3 w-4/5 rounded-full" />
          </View>
        </View>
        <Skeleton className="h-10 rounded-full" />
      </Card>
    </SkeletonGroup>
  );
}
