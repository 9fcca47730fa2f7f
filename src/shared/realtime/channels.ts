import { useEffect } from 'react';
import type { Unsubscribe } from '../../platform/subscription';
import type { Schema } from '../api/schema';
import { sendSocketMessage, useSocketStatusStore } from './socket';

type Channel = Schema<'Channel'>;

const subscriberCounts = new Map<string, number>();

/**
 * Subscribes now and again after each reconnect. The channel is left when its last subscriber
 * unsubscribes. Its messages arrive through `onServerMessage`.
 */
export function subscribeToChannel(channel: Channel): Unsubscribe {
  const key = `${channel.kind}/${channel.id}`;
  const changeSubscriberCount = (change: number) =>
    subscriberCounts.set(key, (subscriberCounts.get(key) ?? 0) + change);
  const sendSubscription = () => sendSocketMessage({ type: 'subscribe', channel });

  changeSubscriberCount(1);
  sendSubscription();
  const stopRenewing = useSocketStatusStore.subscribe(sendSubscription);

  return () => {
    stopRenewing();
    changeSubscriberCount(-1);
    if (subscriberCounts.get(key) === 0) {
      subscriberCounts.delete(key);
      sendSocketMessage({ type: 'unsubscribe', channel });
    }
  };
}

export function useChannel(kind: Channel['kind'], id: string): void {
  useEffect(() => subscribeToChannel({ kind, id }), [kind, id]);
}
