import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../../shared/components/Chip';
import { IconLabel } from '../../../../shared/components/IconLabel';
import { formatCompactCount } from '../../../../shared/format/numbers';
import { getDisplayName } from '../../../../shared/format/users';
import { useQueuedState } from '../../../../shared/offline/useQueuedWrites';
import { enqueueWrite } from '../../../../shared/offline/writeQueue';
import { useAccountId } from '../../../../shared/session/sessionStore';
import type { PostReference } from '../../services/forumApi';
import { getPostKey, upvoteWrite } from '../../services/forumWrites';
import type { Reply } from '../../types';

interface PostActionsProps extends PostReference {
  post: Pick<Reply, 'author' | 'upvotes' | 'isUpvoted'>;
  onQuote: () => void;
  onEdit: () => void;
  trailing?: ReactNode;
}

/** Upvote and Quote. The author sees the upvotes without adding one, and can edit. */
export function PostActions({ post, onQuote, onEdit, trailing, ...reference }: PostActionsProps) {
  const { t } = useTranslation(['forum', 'common']);
  const isOwn = post.author.id === useAccountId();
  const isUpvoted = useQueuedState(upvoteWrite, getPostKey(reference))?.isUpvoted ?? post.isUpvoted;
  const count = post.upvotes + Number(isUpvoted) - Number(post.isUpvoted);

  return (
    <View className="flex-row flex-wrap items-center gap-2.5">
      {isOwn ? (
        <View className="px-2">
          <IconLabel
            icon="arrow-up"
            text={formatCompactCount(count)}
            label={t('post.upvoteCount', { count })}
          />
        </View>
      ) : (
        <Chip
          role="checkbox"
          icon="arrow-up"
          label={count > 0 ? formatCompactCount(count) : t('post.upvote')}
          accessibilityLabel={t('post.upvoteLabel', { count })}
          isSelected={isUpvoted}
          onPress={() => enqueueWrite(upvoteWrite, { ...reference, isUpvoted: !isUpvoted })}
        />
      )}
      <Chip
        icon="return-up-back"
        label={t('post.quote')}
        accessibilityLabel={t('post.quoteLabel', { name: getDisplayName(post.author) })}
        onPress={onQuote}
      />
      {isOwn && (
        <Chip
          icon="create-outline"
          label={t('common:actions.edit')}
          accessibilityLabel={t(reference.replyId ? 'replies.edit' : 'topic.edit')}
          onPress={onEdit}
        />
      )}
      {trailing ? <View className="grow items-end">{trailing}</View> : null}
    </View>
  );
}
