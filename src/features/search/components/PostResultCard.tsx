import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../../shared/api/schema';
import { IconLabel } from '../../../shared/components/IconLabel';
import { Text } from '../../../shared/components/Text';
import { formatCompactCount } from '../../../shared/format/numbers';
import { toSingleLine } from '../../../shared/format/text';
import { formatRelativeTime } from '../../../shared/format/time';
import { PostPreviewCard } from '../../forum/components/PostPreviewCard';
import { MatchedText } from './MatchedText';

interface PostResultCardProps {
  result: Schema<'PostSearchResult'>;
  searchText: string;
}

export function PostResultCard({ result, searchText }: PostResultCardProps) {
  const { t } = useTranslation('forum');
  const navigation = useNavigation();
  const { topicId, topicTitle, sequence, author, excerpt, replyCount } = result;
  const isTopic = sequence === 0;

  return (
    <PostPreviewCard
      user={author}
      detail={`· ${formatRelativeTime(result.createdAt)}`}
      trailing={
        isTopic && (
          <IconLabel
            icon="chatbubble-outline"
            text={formatCompactCount(replyCount)}
            label={t('replyCount', { count: replyCount })}
          />
        )
      }
      onPress={() => navigation.navigate('Topic', { topicId, reply: sequence })}
    >
      {isTopic ? (
        <MatchedText searchText={searchText} variant="rowTitle" numberOfLines={3}>
          {topicTitle}
        </MatchedText>
      ) : (
        <Text variant="metaStrong" color="textTertiary" numberOfLines={1}>
          {t('replies.inTopic', { title: topicTitle })}
        </Text>
      )}
      {excerpt ? (
        <MatchedText
          searchText={searchText}
          variant={isTopic ? 'bodySmall' : 'body'}
          color={isTopic ? 'textSecondary' : 'textPrimary'}
          numberOfLines={3}
        >
          {toSingleLine(excerpt)}
        </MatchedText>
      ) : null}
    </PostPreviewCard>
  );
}
