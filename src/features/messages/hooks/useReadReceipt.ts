import { useIsFocused } from '@react-navigation/native';
import { noop } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Schema } from '../../../shared/api/schema';
import { useIsForeground } from '../../../shared/offline/useIsForeground';
import { useSocketStatusStore } from '../../../shared/realtime/socket';
import { markConversationRead } from '../services/messagesApi';

/** Marks the loaded messages read while they are on screen. A failure is retried on reconnect. */
export function useReadReceipt(
  { peer, conversation }: Schema<'Thread'>,
  newestMessage: Schema<'Message'> | undefined,
): void {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isConnected = useSocketStatusStore((state) => state.isConnected);
  const isDue = isFocused && isForeground && (conversation?.unreadCount ?? 0) > 0;
  const sequenceNumber = newestMessage?.sequenceNumber;

  useEffect(() => {
    if (isDue && sequenceNumber !== undefined) {
      markConversationRead(peer.id, sequenceNumber).catch(noop);
    }
  }, [peer.id, isDue, sequenceNumber, isConnected]);
}
