import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Card } from '../../../shared/components/Card';
import { IconLabel } from '../../../shared/components/IconLabel';
import { Text } from '../../../shared/components/Text';
import { Avatar } from '../../../shared/components/users/Avatar';
import { formatCompactCount } from '../../../shared/format/numbers';
import { formatRelativeTime } from '../../../shared/format/time';
import { getDisplayName } from '../../../shared/format/users';
import { MatchedText } from './MatchedText';

interface PostResultCardProps {
  result: Schema<'PostSearchResult'>;
  searchText: string;
}

export function PostResultCard({ result, searchText }: PostResultCardProps) {
  const { t } = useTranslation(['search', 'forum']);
  const navigation = useNavigation();
  const { topicId, topicTitle, sequence, author, excerpt, replyCount } = result;
  const isTopic = sequence === 0;

  return (
    <Card
      onPress={() => navigation.navigate('Topic', { topicId, reply: sequence })}
      className="gap-1.5"
    >
      {isTopic ? (
        <MatchedText searchText={searchText} variant="rowTitle" numberOfLines={3}>
          {topicTitle}
        </MatchedText>
      ) : (
        <Text variant="metaStrong" color="textTertiary" numberOfLines={1}>
          {t('inTopic', { title: topicTitle })}
        </Text>
      )}
      {excerpt ? (
        <MatchedText
          searchText={searchText}
          variant={isTopic ? 'bodySmall' : 'body'}
          color={isTopic ? 'textSecondary' : 'textPrimary'}
          numberOfLines={3}
        >
          {excerpt.replace(/\s+/g, ' ')}
        </MatchedText>
      ) : null}
      <View className="mt-1 flex-row items-center gap-2.5">
        <Avatar user={author} size={24} />
        <View className="flex-1 flex-row gap-2">
          <Text variant="meta" color="textSecondary" numberOfLines={1} className="shrink">
            {getDisplayName(author)}
          </Text>
          <Text variant="meta">{formatRelativeTime(result.createdAt)}</Text>
        </View>
        {isTopic && (
          <IconLabel
            icon="chatbubble-outline"
            text={formatCompactCount(replyCount)}
            label={t('forum:replyCount', { count: replyCount })}
          />
        )}
      </View>
    </Card>
  );
}
