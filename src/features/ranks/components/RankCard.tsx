import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Text } from '../../../shared/components/Text';
import { RankBadge } from '../../../shared/components/users/RankBadge';
import { formatNumber } from '../../../shared/format/numbers';
import { gradients } from '../../../shared/theme/tokens';
import { getTierName } from '../getTierName';

interface RankCardProps {
  tier: number;
  points: number;
  tierMinPoints: number;
  /** Absent in the highest tier. */
  nextTierMinPoints: number | undefined;
  onPress?: () => void;
}

/** A rank with the points and the progress to the next tier. */
export function RankCard({
  tier,
  points,
  tierMinPoints,
  nextTierMinPoints,
  onPress,
}: RankCardProps) {
  const { t } = useTranslation('ranks');
  const name = getTierName(tier);
  const isHighestTier = nextTierMinPoints === undefined;
  const remainingPoints = isHighestTier ? 0 : nextTierMinPoints - points;
  const progress = isHighestTier
    ? 1
    : (points - tierMinPoints) / (nextTierMinPoints - tierMinPoints);

  return (
    <Card
      onPress={onPress}
      accessibilityLabel={t('card.label', { tier, name, points: formatNumber(points) })}
      className="flex-row items-center gap-3.5"
    >
      <RankBadge tier={tier} size={44} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="rowTitle" numberOfLines={1} className="shrink">
            {name}
          </Text>
          <Text variant="label" color="rewardAccent">
            {t('points', { points: formatNumber(points) })}
          </Text>
        </View>
        <ProgressBar label={t('card.progress')} progress={progress} colors={gradients.reward} />
        <Text variant="meta">
          {isHighestTier
            ? t('card.highest')
            : t('card.remaining', {
                count: remainingPoints,
                points: formatNumber(remainingPoints),
                tier: tier + 1,
              })}
        </Text>
      </View>
    </Card>
  );
}
