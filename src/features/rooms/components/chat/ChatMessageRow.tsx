import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../shared/components/Button';
import { ErrorText } from '../../../../shared/components/forms/ErrorText';
import { IconButton } from '../../../../shared/components/IconButton';
import { Text } from '../../../../shared/components/Text';
import { Avatar, type AvatarUser } from '../../../../shared/components/users/Avatar';
import { UserProfileLink } from '../../../../shared/components/users/UserProfileLink';
import { formatTime } from '../../../../shared/format/time';
import { getDisplayName } from '../../../../shared/format/users';
import { useAccount } from '../../../../shared/session/sessionStore';
import { useParticipant } from '../../hooks/useParticipant';
import { sendChatMessage } from '../../services/chat';
import { discardUnsentMessage, type UnsentChatMessage } from '../../store/chatStore';
import type { RoomChatMessage } from '../../types';
import { showChatMessageMenu } from './showChatMessageMenu';

interface MessageLayoutProps {
  author: AvatarUser;
  status?: string;
  text: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

function MessageLayout({ author, status, text, trailing, children }: MessageLayoutProps) {
  const { t } = useTranslation('rooms');
  const role = useParticipant(author.id)?.role;
  return (
    <View className="flex-row gap-2.5 py-2 pl-gutter pr-2">
      <UserProfileLink user={author} className="-m-1 self-start p-1">
        <Avatar user={author} size={36} />
      </UserProfileLink>
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="metaStrong" color="textSecondary" numberOfLines={1} className="shrink">
            {getDisplayName(author)}
          </Text>
          {(role === 'host' || role === 'cohost') && (
            <Text variant="captionStrong" color="primary">
              {t(`roles.${role}`)}
            </Text>
          )}
          <Text variant="caption">{status}</Text>
        </View>
        <Text>{text}</Text>
        {children}
      </View>
      <View className="-my-1 w-9">{trailing}</View>
    </View>
  );
}

interface RowProps<Message> {
  roomId: string;
  message: Message;
}

export const ChatMessageRow = memo(function ChatMessageRow(props: RowProps<RoomChatMessage>) {
  const { t } = useTranslation('rooms');
  const { author, text, createdAt } = props.message;
  return (
    <MessageLayout
      author={author}
      status={formatTime(createdAt)}
      text={text}
      trailing={
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          iconSize={16}
          color="textTertiary"
          label={t('chat.options', { name: getDisplayName(author) })}
          onPress={() => showChatMessageMenu(props.roomId, props.message)}
          className="-ml-2"
        />
      }
    />
  );
});

export function UnsentMessageRow({ roomId, message }: RowProps<UnsentChatMessage>) {
  const { t } = useTranslation(['rooms', 'common']);
  const account = useAccount();
  const { id, text, errorMessage } = message;
  return (
    <MessageLayout
      author={account}
      status={errorMessage ? undefined : t('chat.sending')}
      text={text}
    >
      {errorMessage ? (
        <>
          <ErrorText message={errorMessage} className="mt-1.5" />
          <View className="mt-2 flex-row gap-1">
            <Button
              variant="secondary"
              size="small"
              label={t('common:actions.retry')}
              onPress={() => void sendChatMessage(roomId, message)}
            />
            <Button
              variant="text"
              size="small"
              label={t('common:actions.discard')}
              onPress={() => discardUnsentMessage(id)}
            />
          </View>
        </>
      ) : null}
    </MessageLayout>
  );
}
