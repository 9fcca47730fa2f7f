import type { Unsubscribe } from '../../platform/subscription';
import { onUserEvent } from '../../shared/realtime/listeners';

/** Runs `listener` whenever the signed-in user receives a trophy. */
export function onTrophyAwarded(listener: () => void): Unsubscribe {
  return onUserEvent('notification.received', ({ notification }) => {
    if (notification.type === 'trophy') {
      listener();
    }
  });
}
