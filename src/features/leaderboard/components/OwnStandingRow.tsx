import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Icon } from '../../../shared/components/Icon';
import { PressableScale } from '../../../shared/components/PressableScale';
import { Text } from '../../../shared/components/Text';
import { Avatar } from '../../../shared/components/users/Avatar';
import { formatNumber } from '../../../shared/format/numbers';
import { useAccount } from '../../../shared/session/sessionStore';

interface OwnStandingRowProps {
  standing: Schema<'LeaderboardStanding'>;
  onPress: () => void;
}

export function OwnStandingRow({ standing: { rank, score }, onPress }: OwnStandingRowProps) {
  const { t } = useTranslation('leaderboard');
  const account = useAccount();
  const isRanked = rank !== undefined;

  return (
    <PressableScale
      aria-label={isRanked ? t('ownLabel', { rank, score }) : t('unrankedLabel')}
      onPress={onPress}
      className="min-h-16 flex-row items-center gap-3 rounded-card bg-selectedBackground px-4"
    >
      {isRanked && <Text variant="label">{formatNumber(rank)}</Text>}
      <Avatar user={account} size={40} />
      <View className="flex-1">
        <Text variant="bodyStrong">{t('you')}</Text>
        {!isRanked && (
          <Text variant="meta" color="textSecondary">
            {t('unranked')}
          </Text>
        )}
      </View>
      <Text variant="bodyStrong">{formatNumber(score)}</Text>
      <Icon name="chevron-up" size={18} color="primary" />
    </PressableScale>
  );
}
