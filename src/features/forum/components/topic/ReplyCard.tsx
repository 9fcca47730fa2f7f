import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../../shared/components/Card';
import { IconButton } from '../../../../shared/components/IconButton';
import { LinkedText } from '../../../../shared/components/LinkedText';
import { Text } from '../../../../shared/components/Text';
import { getDisplayName } from '../../../../shared/format/users';
import type { Reply } from '../../types';
import { PostActions } from './PostActions';
import { PostAuthor } from './PostAuthor';
import { QuoteBlock } from './QuoteBlock';

export interface ReplyHandlers {
  onQuote: (reply: Reply) => void;
  onEdit: (reply: Reply) => void;
  onShowMenu: (reply: Reply) => void;
  onShowReply: (sequence: number) => void;
}

interface ReplyCardProps extends ReplyHandlers {
  reply: Reply;
  /** Outlines the reply that a link or a quote led to. */
  isMarked: boolean;
  isFirstUnread: boolean;
}

export const ReplyCard = memo(function ReplyCard({
  reply,
  isMarked,
  isFirstUnread,
  onQuote,
  onEdit,
  onShowMenu,
  onShowReply,
}: ReplyCardProps) {
  const { t } = useTranslation('forum');

  return (
    <View role="article" className="gap-3">
      {isFirstUnread && (
        <View className="flex-row items-center gap-3">
          <View className="h-px flex-1 bg-primary/30" />
          <Text variant="sectionLabel" color="primary">
            {t('replies.firstUnread')}
          </Text>
          <View className="h-px flex-1 bg-primary/30" />
        </View>
      )}
      <Card isPadded={false} className="gap-2.5 px-4 pb-3.5 pt-3">
        {isMarked && (
          <View className="absolute inset-0 rounded-card border-[1.5px] border-primaryStrong bg-primaryStrong/10" />
        )}
        <PostAuthor
          post={reply}
          trailing={
            <IconButton
              variant="plain"
              icon="ellipsis-horizontal"
              iconSize={20}
              color="textTertiary"
              label={t('replies.menu', { name: getDisplayName(reply.author) })}
              onPress={() => onShowMenu(reply)}
              className="-mr-3"
            />
          }
        />
        {reply.quote && <QuoteBlock source={reply.quote.source} onPress={onShowReply} />}
        <LinkedText>{reply.body}</LinkedText>
        <PostActions
          topicId={reply.topicId}
          replyId={reply.id}
          post={reply}
          onQuote={() => onQuote(reply)}
          onEdit={() => onEdit(reply)}
        />
      </Card>
    </View>
  );
});
