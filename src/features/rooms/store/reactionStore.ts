import { create } from 'zustand';
import type { Schema } from '../../../shared/api/schema';
import type { RoomReactionKind } from '../types';

export const reactionDurationMs = 2400;
const maxVisibleReactionCount = 24;

export const reactionEmoji: Record<RoomReactionKind, string> = {
  football: '⚽',
  fire: '🔥',
  applause: '👏',
  laughter: '😂',
  shock: '😱',
  heart: '💙',
};

export interface VisibleReaction extends Schema<'RoomReaction'> {
  id: number;
}

export const useReactionStore = create(() => ({ reactions: [] as VisibleReaction[] }));

let lastReactionId = 0;

/** Shows the reactions for `reactionDurationMs`. In a burst, the newest replace the oldest. */
export function showReactions(newReactions: Schema<'RoomReaction'>[]): void {
  const added = newReactions.map((reaction) => ({ ...reaction, id: ++lastReactionId }));
  useReactionStore.setState(({ reactions }) => ({
    reactions: [...reactions, ...added].slice(-maxVisibleReactionCount),
  }));
  setTimeout(() => {
    useReactionStore.setState(({ reactions }) => ({
      reactions: reactions.filter((reaction) => !added.includes(reaction)),
    }));
  }, reactionDurationMs);
}
