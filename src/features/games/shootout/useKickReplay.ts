import { useEffect, useState } from 'react';
import type { Schema } from '../../../shared/api/schema';

export type Kick = Schema<'ShootoutKick'>;

export const flightMs = 650;
const replayMs = 2000;

/** Plays out each kick that arrives while the screen is open: the flight, then its outcome. */
export function useKickReplay(kicks: Kick[]) {
  const kickCount = kicks.length;
  const [landedCount, setLandedCount] = useState(kickCount);
  const [replayedCount, setReplayedCount] = useState(kickCount);

  useEffect(() => {
    const timers = [
      setTimeout(() => setLandedCount(kickCount), flightMs),
      setTimeout(() => setReplayedCount(kickCount), replayMs),
    ];
    return () => timers.forEach(clearTimeout);
  }, [kickCount]);

  const hasLanded = landedCount >= kickCount;
  return {
    isReplaying: replayedCount < kickCount,
    hasLanded,
    /** The score must not give the outcome away while the ball is in the air. */
    landedKicks: hasLanded ? kicks : kicks.slice(0, -1),
  };
}
