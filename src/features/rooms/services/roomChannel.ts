import type { Unsubscribe } from '../../../platform/subscription';
import { subscribeToChannel } from '../../../shared/realtime/channels';
import { onServerMessage } from '../../../shared/realtime/listeners';
import { sendSocketMessage } from '../../../shared/realtime/socket';
import { mergeChatMessages } from '../store/chatStore';
import { showReactions } from '../store/reactionStore';
import { useRoomStore } from '../store/roomStore';
import { applyRosterChange, createRoster } from '../store/roster';
import type { LeaveReason } from '../types';

const resubscribeDelayMs = 1_000;

interface ChannelHandlers {
  onSnapshot: () => void;
  onLeave: (reason: LeaveReason) => void;
}

/** Subscribes to a room's channel and writes its messages to the stores. */
export function subscribeToRoom(roomId: string, handlers: ChannelHandlers): Unsubscribe {
  const channel = { kind: 'room', id: roomId } as const;
  let isSnapshotPending = true;
  let resubscribeTimer: ReturnType<typeof setTimeout> | undefined;

  function requestSnapshot(): void {
    isSnapshotPending = true;
    sendSocketMessage({ type: 'subscribe', channel });
  }

  function filterByRoom<Message extends { roomId: string }>(listener: (message: Message) => void) {
    return (message: Message) => {
      if (message.roomId === roomId) {
        listener(message);
      }
    };
  }

  const subscriptions = [
    onServerMessage(
      'room.snapshot',
      filterByRoom((snapshot) => {
        isSnapshotPending = false;
        const { activeSpeakerIds } = snapshot;
        useRoomStore.setState({ roster: createRoster(snapshot), activeSpeakerIds });
        handlers.onSnapshot();
      }),
    ),
    onServerMessage(
      'room.changed',
      filterByRoom((change) => {
        const { roster } = useRoomStore.getState();
        if (change.previousVersion === roster.version) {
          useRoomStore.setState({ roster: applyRosterChange(roster, change) });
        } else if (!isSnapshotPending) {
          requestSnapshot();
        }
      }),
    ),
    onServerMessage(
      'room.activeSpeakers',
      filterByRoom(({ userIds }) => useRoomStore.setState({ activeSpeakerIds: userIds })),
    ),
    onServerMessage(
      'room.reactions',
      filterByRoom(({ reactions }) => {
        // The user's own reactions were shown when they were sent.
        const { ownUserId } = useRoomStore.getState();
        showReactions(reactions.filter(({ userId }) => userId !== ownUserId));
      }),
    ),
    onServerMessage(
      'room.chat',
      filterByRoom((update) => mergeChatMessages(update.messages, update.deletedMessageIds)),
    ),
    onServerMessage(
      'room.left',
      filterByRoom(({ reason }) => handlers.onLeave(reason)),
    ),
    onServerMessage('failure', (failure) => {
      if (failure.messageType === 'subscribe' && failure.channel?.id === roomId) {
        clearTimeout(resubscribeTimer);
        resubscribeTimer = setTimeout(requestSnapshot, resubscribeDelayMs);
      }
    }),
    subscribeToChannel(channel),
  ];

  return () => {
    clearTimeout(resubscribeTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
