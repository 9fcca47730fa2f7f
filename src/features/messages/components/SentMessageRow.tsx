import clsx from 'clsx';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { formatTime } from '../../../shared/format/time';
import { showSentMessageMenu } from './messageMenus';
import { MessageBubble } from './MessageBubble';

interface SentMessageRowProps {
  message: Schema<'Message'>;
  peer: Schema<'UserSummary'>;
  isLastOfGroup: boolean;
  /** Set on the user's latest message only. */
  receipt: 'sent' | 'read' | undefined;
}

export const SentMessageRow = memo(function SentMessageRow({
  message,
  peer,
  isLastOfGroup,
  receipt,
}: SentMessageRowProps) {
  const { t } = useTranslation(['messages', 'common']);
  const isOwn = message.senderId !== peer.id;
  const isEdited = message.editedAt !== undefined && !message.deletedAt;
  const time = formatTime(message.createdAt);

  return (
    <View className={clsx('pb-1', isOwn ? 'items-end' : 'items-start')}>
      {message.deletedAt ? (
        <View className="flex-row items-center gap-1.5 rounded-bubble border border-divider px-4 py-2.5">
          <Icon name="ban-outline" size={15} color="textTertiary" />
          <Text variant="bodySmall" color="textTertiary">
            {t('message.deleted')}
          </Text>
        </View>
      ) : (
        <MessageBubble
          text={message.text}
          photo={message.image}
          senderName={isOwn ? undefined : peer.displayName}
          hasTail={isLastOfGroup}
          onLongPress={() => showSentMessageMenu(message, peer)}
        />
      )}
      {(isLastOfGroup || isEdited) && (
        <View className="flex-row items-center gap-1 py-1">
          <Text variant="meta">{isEdited ? `${t('common:edited')} · ${time}` : time}</Text>
          {receipt && !message.deletedAt && (
            <View accessible role="img" aria-label={t(`message.${receipt}`)}>
              {receipt === 'read' ? (
                <Icon name="checkmark-done" size={16} color="primary" />
              ) : (
                <Icon name="checkmark" size={16} color="textTertiary" />
              )}
            </View>
          )}
        </View>
      )}
    </View>
  );
});
