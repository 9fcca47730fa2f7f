import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconLabel } from '../../../../shared/components/IconLabel';
import { LiveTag, Tag } from '../../../../shared/components/Tag';
import { Text } from '../../../../shared/components/Text';
import { formatCompactCount } from '../../../../shared/format/numbers';
import { useRelativeTime } from '../../../../shared/hooks/useRelativeTime';
import type { TopicSummary } from '../../types';
import { PostPreviewCard } from '../PostPreviewCard';

function getActivityKey({ replyCount, isLastPostReply }: TopicSummary) {
  if (isLastPostReply) {
    return 'list.replied';
  }
  return replyCount === 0 ? 'list.posted' : 'list.active';
}

export function TopicCard({ topic }: { topic: TopicSummary }) {
  const { t } = useTranslation('forum');
  const navigation = useNavigation();
  const time = useRelativeTime(topic.lastReplyAt);
  const { hasLiveRoom, newReplyCount, hasPoll, hasImages, replyCount, lastPoster } = topic;

  return (
    <PostPreviewCard
      user={lastPoster}
      detail={t(getActivityKey(topic), { time })}
      trailing={
        <IconLabel
          icon="chatbubble-outline"
          text={formatCompactCount(replyCount)}
          label={t('replyCount', { count: replyCount })}
        />
      }
      onPress={() => navigation.navigate('Topic', { topicId: topic.id })}
    >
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
    </PostPreviewCard>
  );
}
