import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../../shared/components/Card';
import { LinkedText } from '../../../../shared/components/LinkedText';
import { SettingsRow } from '../../../../shared/components/SettingsRow';
import { Tag } from '../../../../shared/components/Tag';
import { Text } from '../../../../shared/components/Text';
import { PhotoGrid } from '../../../../shared/media/PhotoGrid';
import { TopicRoomPanel } from '../../../rooms/components/TopicRoomPanel';
import { offersHighlights } from '../../highlights';
import type { Topic } from '../../types';
import { PollCard } from '../poll/PollCard';
import { PostActions } from './PostActions';
import { PostAuthor } from './PostAuthor';

interface OpeningPostProps {
  topic: Topic;
  onQuote: () => void;
}

export const OpeningPost = memo(function OpeningPost({ topic, onQuote }: OpeningPostProps) {
  const { t } = useTranslation('forum');
  const navigation = useNavigation();
  const { id: topicId, poll } = topic;

  return (
    <View className="gap-3">
      <Text role="heading" variant="title">
        {topic.title}
      </Text>
      <PostAuthor
        post={topic}
        trailing={
          topic.isMuted && (
            <Tag icon="notifications-off" color="textSecondary" label={t('topic.mutedLabel')} />
          )
        }
      />
      {topic.body ? <LinkedText>{topic.body}</LinkedText> : null}
      {topic.images.length > 0 && <PhotoGrid photos={topic.images} />}
      {poll && <PollCard key={poll.id} topicId={topicId} poll={poll} />}
      <PostActions
        topicId={topicId}
        post={topic}
        onQuote={onQuote}
        onEdit={() => navigation.navigate('EditTopic', { topicId })}
        trailing={
          topic.replyCount > 0 && (
            <Text variant="meta">{t('replyCount', { count: topic.replyCount })}</Text>
          )
        }
      />
      {offersHighlights(topic) && (
        <Card isPadded={false}>
          <SettingsRow
            icon="pulse"
            title={t('highlights.title')}
            subtitle={t('highlights.invitation')}
            onPress={() => navigation.navigate('Highlights', { topicId })}
          />
        </Card>
      )}
      <TopicRoomPanel topicId={topicId} topicTitle={topic.title} categoryId={topic.categoryId} />
    </View>
  );
});
