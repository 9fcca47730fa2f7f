import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Card } from '../../../shared/components/Card';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { formatCompactCount } from '../../../shared/format/numbers';

interface StatTileProps {
  icon: IconName;
  value: string;
  caption: string;
  label?: string;
  onPress: () => void;
}

function StatTile({ icon, value, caption, label = `${value} ${caption}`, onPress }: StatTileProps) {
  return (
    <Card
      isPadded={false}
      accessibilityLabel={label}
      onPress={onPress}
      className="flex-1 py-2.5 pl-3 pr-1"
    >
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={16} color="primary" />
        <Text variant="rowTitleLarge" numberOfLines={1} className="shrink">
          {value}
        </Text>
      </View>
      <Text variant="meta">{caption}</Text>
    </Card>
  );
}

interface ProfileStatTilesProps {
  profile: Schema<'Profile'>;
  onShowFriends: () => void;
}

export function ProfileStatTiles({ profile, onShowFriends }: ProfileStatTilesProps) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { user, trophyCount, friendCount, weeklyRank } = profile;

  return (
    <View className="flex-row gap-2.5">
      <StatTile
        icon="trophy"
        value={String(trophyCount)}
        caption={t('stats.trophies', { count: trophyCount })}
        onPress={() => navigation.navigate('Trophies', { userId: user.id })}
      />
      <StatTile
        icon="people"
        value={formatCompactCount(friendCount)}
        caption={t('stats.friends', { count: friendCount })}
        onPress={onShowFriends}
      />
      <StatTile
        icon="podium"
        value={weeklyRank ? `#${formatCompactCount(weeklyRank)}` : '–'}
        caption={t('stats.week')}
        label={weeklyRank ? t('stats.rankedLabel', { rank: weeklyRank }) : t('stats.unrankedLabel')}
        onPress={() => navigation.navigate('Leaderboard')}
      />
    </View>
  );
}
