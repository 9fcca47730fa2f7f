import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import type { IconName } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { Sheet } from '../../../shared/components/sheet/Sheet';
import { Text } from '../../../shared/components/Text';
import { formatNumber } from '../../../shared/format/numbers';
import type { ColorName } from '../../../shared/theme/tokens';

interface BreakdownRowProps {
  icon: IconName;
  color: ColorName;
  label: string;
  count: number;
  weight?: number;
}

function BreakdownRow({ icon, color, label, count, weight = 1 }: BreakdownRowProps) {
  const { t } = useTranslation('leaderboard');
  return (
    <View accessible className="flex-row items-center gap-3 py-1 pr-4">
      <IconTile icon={icon} color={color} size={40} />
      <View className="flex-1">
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="meta">
          {t('breakdown.calculation', { amount: formatNumber(count), weight })}
        </Text>
      </View>
      <Text variant="bodyStrong">{formatNumber(count * weight)}</Text>
    </View>
  );
}

interface BreakdownSheetProps {
  period: Schema<'LeaderboardPeriod'>;
  leaderboard: Schema<'Leaderboard'>;
}

/** How the user's own score adds up. */
export function BreakdownSheet({ period, leaderboard }: BreakdownSheetProps) {
  const { t } = useTranslation('leaderboard');
  const { own, friendWeight, weekEndsAt } = leaderboard;

  return (
    <Sheet
      title={t('breakdown.title')}
      subtitle={t(`breakdown.${period}`, { duration: formatDistanceToNowStrict(weekEndsAt) })}
    >
      <BreakdownRow
        icon="arrow-up"
        color="accentViolet"
        label={t('breakdown.upvotes')}
        count={own.upvoteCount}
      />
      <BreakdownRow
        icon="heart"
        color="accentPink"
        label={t('breakdown.likes')}
        count={own.likeCount}
      />
      <BreakdownRow
        icon="people"
        color="accentTeal"
        label={t(period === 'week' ? 'breakdown.newFriends' : 'breakdown.friends')}
        count={own.friendCount}
        weight={friendWeight}
      />
      <View
        accessible
        className="my-1.5 min-h-14 flex-row items-center justify-between rounded-card bg-selectedBackground px-4"
      >
        <Text variant="rowTitle">{t('breakdown.total')}</Text>
        <Text variant="heading">{formatNumber(own.score)}</Text>
      </View>
      <Text variant="meta">{t('breakdown.note')}</Text>
    </Sheet>
  );
}
