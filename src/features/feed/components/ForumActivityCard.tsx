import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Card } from '../../../shared/components/Card';
import { Text } from '../../../shared/components/Text';
import { Avatar } from '../../../shared/components/users/Avatar';
import { UserProfileLink } from '../../../shared/components/users/UserProfileLink';
import { toSingleLine } from '../../../shared/format/text';
import { getDisplayName } from '../../../shared/format/users';
import { openRoute } from '../../../shared/navigation/openRoute';
import { useRelativeTime } from '../../../shared/hooks/useRelativeTime';
import type { FeedItem } from '../services/feedApi';

interface ForumActivityCardProps {
  item: FeedItem;
  activity: Schema<'ForumActivity'>;
}

export function ForumActivityCard({ item, activity }: ForumActivityCardProps) {
  const { t } = useTranslation('feed');

  const time = useRelativeTime(item.createdAt, { isShort: true });
  const { topicId, topicTitle, replySequence, excerpt } = activity;
  const name = getDisplayName(item.author);
  const verb = t(replySequence ? 'activity.replied' : 'activity.opened');

  function openTopic() {
    openRoute(`/topics/${topicId}${replySequence ? `?reply=${replySequence}` : ''}`);
  }

  return (
    <Card isPadded={false}>
      <View className="flex-row items-center gap-1 px-4 pt-2.5">
        <UserProfileLink
          user={item.author}
          className="min-h-11 shrink flex-row items-center gap-2.5"
        >
          <Avatar user={item.author} size={30} />
          <Text variant="label" numberOfLines={1} className="shrink">
            {name}
          </Text>
        </UserProfileLink>
        <Text variant="bodySmall" color="textSecondary" numberOfLines={1} className="shrink-0 grow">
          {verb}
        </Text>
        <Text variant="meta" className="shrink-0 pl-2">
          {time}
        </Text>
      </View>
      <Pressable
        role="button"
        aria-label={`${name} ${verb} ${topicTitle}`}
        accessibilityHint={excerpt}
        onPress={openTopic}
        className="gap-1.5 px-4 pb-4 pt-1 active:opacity-70"
      >
        <Text variant="rowTitle" numberOfLines={2}>
          {topicTitle}
        </Text>
        {excerpt !== '' && (
          <Text variant="bodySmall" color="textTertiary" numberOfLines={2}>
            {toSingleLine(excerpt)}
          </Text>
        )}
      </Pressable>
    </Card>
  );
}
