import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton';
import { Text } from '../../../shared/components/Text';
import { getFirstName } from '../../../shared/format/users';
import { shadows } from '../../../shared/theme/tokens';
import { useMainControl } from '../hooks/useMainControl';
import { useOpenRoom } from '../hooks/useOpenRoom';
import { useServerCountdown } from '../hooks/useServerCountdown';
import { selectIsMinimized, useRoomStore } from '../store/roomStore';
import { listListeners } from '../store/roster';
import type { Room } from '../types';
import { AudioBars } from './AudioBars';
import { requestLeave } from './room/roomMenus';

function EndCountdown({ endsAt }: { endsAt: string }) {
  const { t } = useTranslation('rooms');
  return t('status.endsIn', { countdown: useServerCountdown(endsAt) });
}

function useStatusText(): string {
  const { t } = useTranslation('rooms');
  return useRoomStore(({ connection, isInterrupted, roster, activeSpeakerIds, ownUserId }) => {
    if (connection !== 'connected') {
      return t(`status.${connection}`);
    }
    if (isInterrupted) {
      return t('status.interrupted');
    }
    const speaker = roster.participants.get(activeSpeakerIds[0] ?? '')?.user;
    if (!speaker) {
      return t('card.listening', { count: listListeners(roster).length });
    }
    return speaker.id === ownUserId
      ? t('status.youAreSpeaking')
      : t('status.speaking', { name: getFirstName(speaker) });
  });
}

function RoomBar({ room }: { room: Room }) {
  const { t } = useTranslation('rooms');
  const openRoom = useOpenRoom();
  const control = useMainControl(room.id);
  const statusText = useStatusText();
  const endsAt = useRoomStore((state) => state.roster.status.endsAt);
  const isConnected = useRoomStore((state) => state.connection === 'connected');
  const isMicrophoneOpen = useRoomStore((state) => state.microphone !== 'off');
  const hasActiveSpeaker = useRoomStore((state) => state.activeSpeakerIds.length > 0);

  return (
    <View
      className="flex-1 flex-row items-center rounded-bubble bg-highlightBackground pr-2"
      style={{ boxShadow: shadows.floating }}
    >
      <Pressable
        role="button"
        aria-label={t('status.returnLabel', { title: room.title })}
        onPress={() => openRoom(room)}
        className="flex-1 flex-row items-center gap-3.5 self-stretch pl-[18px] pr-1 active:opacity-70"
      >
        <AudioBars
          isAnimated={hasActiveSpeaker}
          color={isConnected ? 'liveIndicator' : 'warning'}
        />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {room.title}
          </Text>
          <Text variant="meta" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {endsAt && isConnected ? <EndCountdown endsAt={endsAt} /> : statusText}
          </Text>
        </View>
      </Pressable>
      <IconButton
        variant={isMicrophoneOpen ? 'primary' : 'plain'}
        icon={control.icon}
        label={control.accessibilityLabel ?? control.label}
        isDisabled={control.isDisabled}
        onPress={control.onPress}
      />
      <IconButton
        variant="plain"
        icon="close"
        iconSize={24}
        label={t('room.leaveLabel')}
        onPress={() => requestLeave(room.id)}
      />
    </View>
  );
}

/** Fills its parent, which is `layout.minimizedRoomHeight` high. */
export function MinimizedRoom() {
  const room = useRoomStore((state) => (selectIsMinimized(state) ? state.room : undefined));
  return room && <RoomBar room={room} />;
}
