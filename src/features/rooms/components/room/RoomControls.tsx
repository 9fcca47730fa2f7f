import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../shared/components/Button';
import { IconButton } from '../../../../shared/components/IconButton';
import { BottomBar } from '../../../../shared/components/layout/BottomBar';
import { showSheet } from '../../../../shared/components/sheet/sheetStore';
import { useMainControl } from '../../hooks/useMainControl';
import { selectUnreadCount, useChatStore } from '../../store/chatStore';
import { ChatSheet } from '../chat/ChatSheet';
import { InvitationCard } from '../hands/InvitationCard';
import { PeopleSheet } from '../participants/PeopleSheet';
import { ReactionBar } from './ReactionBar';

function MainButton({ roomId }: { roomId: string }) {
  const { isHighlighted, ...control } = useMainControl(roomId);
  return (
    <Button {...control} variant={isHighlighted ? 'primary' : 'secondary'} className="flex-1" />
  );
}

function ChatButton({ roomId }: { roomId: string }) {
  const { t } = useTranslation('rooms');
  const unreadCount = useChatStore(selectUnreadCount);
  return (
    <IconButton
      icon="chatbubble-ellipses-outline"
      label={t('chat.title')}
      badgeCount={unreadCount}
      onPress={() => showSheet(<ChatSheet roomId={roomId} />)}
    />
  );
}

export function RoomControls({ roomId }: { roomId: string }) {
  const { t } = useTranslation('rooms');
  return (
    <BottomBar>
      <InvitationCard roomId={roomId} />
      <ReactionBar roomId={roomId} />
      <View className="flex-row items-center gap-2 rounded-full bg-cardBackground px-2 py-1.5">
        <ChatButton roomId={roomId} />
        <MainButton roomId={roomId} />
        <IconButton
          icon="people-outline"
          label={t('people.title')}
          onPress={() => showSheet(<PeopleSheet roomId={roomId} />)}
        />
      </View>
    </BottomBar>
  );
}
