import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Card } from '../../../shared/components/Card';
import { IconTile } from '../../../shared/components/IconTile';
import { Text } from '../../../shared/components/Text';
import { formatNumber } from '../../../shared/format/numbers';
import { formatRelativeTime } from '../../../shared/format/time';
import { reasonStyles } from '../reasonStyles';

export function PointEntryRow({ amount, reason, topic, createdAt }: Schema<'PointEntry'>) {
  const { t } = useTranslation('ranks');
  const navigation = useNavigation();
  const isReversal = amount < 0;
  const { icon, color } = reasonStyles[reason];

  return (
    <Card
      isPadded={false}
      onPress={
        topic &&
        (() => navigation.navigate('Topic', { topicId: topic.id, reply: topic.replySequence }))
      }
      className="flex-row items-center gap-3 py-3 pl-3 pr-4"
    >
      <IconTile size={40} icon={icon} color={isReversal ? 'textTertiary' : color} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1}>
          {t(`history.${isReversal ? 'reversed' : 'earned'}.${reason}`)}
        </Text>
        <Text variant="meta" numberOfLines={1}>
          {formatRelativeTime(createdAt)}
          {topic && ` · ${topic.title}`}
        </Text>
      </View>
      <Text variant="rowTitle" color={isReversal ? 'destructive' : 'rewardAccent'}>
        {`${isReversal ? '−' : '+'}${formatNumber(Math.abs(amount))}`}
      </Text>
    </Card>
  );
}
