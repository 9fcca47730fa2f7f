import { create } from 'zustand';
import type { Schema } from '../../../shared/api/schema';

/** While a user types, their app reports it once in this interval. */
export const typingIntervalMs = 3_000;
const typingTimeoutMs = 2 * typingIntervalMs;

type Timer = ReturnType<typeof setTimeout>;

/** The expiry timer of each peer who is typing. */
const useTypingStore = create<Record<string, Timer | undefined>>(() => ({}));

function setExpiryTimer(peerId: string, timer: Timer | undefined): void {
  clearTimeout(useTypingStore.getState()[peerId]);
  useTypingStore.setState({ [peerId]: timer });
}

export function markPeerTyping({ peerId }: Schema<'TypingMessage'>): void {
  setExpiryTimer(
    peerId,
    setTimeout(() => setExpiryTimer(peerId, undefined), typingTimeoutMs),
  );
}

export function markSenderIdle({ message }: Schema<'MessageChangedEvent'>): void {
  setExpiryTimer(message.senderId, undefined);
}

export function clearTypingPeers(): void {
  Object.keys(useTypingStore.getState()).forEach((peerId) => setExpiryTimer(peerId, undefined));
}

export function useIsPeerTyping(peerId: string): boolean {
  return useTypingStore((timers) => timers[peerId] !== undefined);
}
