import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../../shared/components/Card';
import { IconLabel } from '../../../../shared/components/IconLabel';
import { LiveTag, Tag } from '../../../../shared/components/Tag';
import { Text } from '../../../../shared/components/Text';
import { Avatar } from '../../../../shared/components/users/Avatar';
import { formatCompactCount } from '../../../../shared/format/numbers';
import { formatRelativeTime } from '../../../../shared/format/time';
import { getDisplayName } from '../../../../shared/format/users';
import { useNow } from '../../../../shared/hooks/useNow';
import type { TopicSummary } from '../../types';

function getActivityKey({ replyCount, isLastPostReply }: TopicSummary) {
  if (isLastPostReply) {
    return 'list.replied';
  }
  return replyCount === 0 ? 'list.posted' : 'list.active';
}

export function TopicCard({ topic }: { topic: TopicSummary }) {
  const { t } = useTranslation('forum');
  const navigation = useNavigation();
  const time = formatRelativeTime(topic.lastReplyAt, { now: useNow(60_000) });
  const { hasLiveRoom, newReplyCount, hasPoll, hasImages, replyCount, lastPoster } = topic;

  return (
    <Card onPress={() => navigation.navigate('Topic', { topicId: topic.id })} className="gap-2.5">
      {(hasLiveRoom || newReplyCount > 0 || hasPoll || hasImages) && (
        <View className="flex-row flex-wrap gap-2">
          {hasLiveRoom && <LiveTag label={t('list.liveRoom')} />}
          {newReplyCount > 0 && <Tag label={t('list.newCount', { count: newReplyCount })} />}
          {hasPoll && <Tag icon="stats-chart" color="accentViolet" label={t('list.poll')} />}
          {hasImages && <Tag icon="image" color="accentTeal" label={t('list.photos')} />}
        </View>
      )}
      <Text variant="rowTitle" numberOfLines={3}>
        {topic.title}
      </Text>
      <View className="flex-row items-center gap-2.5">
        <Avatar user={lastPoster} size={24} />
        <View className="flex-1 flex-row gap-1">
          <Text variant="meta" numberOfLines={1} className="shrink">
            {getDisplayName(lastPoster)}
          </Text>
          <Text variant="meta">{t(getActivityKey(topic), { time })}</Text>
        </View>
        <IconLabel
          icon="chatbubble-outline"
          text={formatCompactCount(replyCount)}
          label={t('replyCount', { count: replyCount })}
        />
      </View>
    </Card>
  );
}
