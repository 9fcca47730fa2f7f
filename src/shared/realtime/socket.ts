import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import type { Unsubscribe } from '../../platform/subscription';
import { getBackoffDelay } from '../api/getBackoffDelay';
import type { Schema } from '../api/schema';
import { revokeSession } from '../session/session';
import { type Connection, openConnection } from './connection';
import { getLastEventId, setLastEventId } from './lastEventId';
import { dispatchServerMessage, dispatchUserEvent } from './listeners';
import { synchronizeServerClock } from './serverClock';

const sessionInvalidCloseCode = 4401;
// A room allows 30 s for a reconnect, so several attempts have to fit into that time.
const maxReconnectDelayMs = 8_000;

export const useSocketStatusStore = create(() => ({ isConnected: false }));

let connection: Connection | undefined;
let firstConnectTime: number | undefined;

/** Reports whether `serverTime` precedes the first connect since the app started or signed in. */
export function isBeforeFirstConnect(serverTime: string): boolean {
  return Date.parse(serverTime) < (firstConnectTime ?? Infinity);
}

/** Sends a transient message. Returns false, and drops it, while the socket is not connected. */
export function sendSocketMessage(message: Schema<'ClientMessage'>): boolean {
  const { isConnected } = useSocketStatusStore.getState();
  if (isConnected) {
    connection?.send(message);
  }
  return isConnected;
}

/** Makes a dead socket reconnect before its next heartbeat, for example after an audio dropout. */
export function checkSocket(): void {
  connection?.sendHeartbeat();
}

/**
 * Keeps one socket connected until the returned function is called. `onReload` runs when the cache
 * may be outdated: on the first connect, and when the server cannot resume the stream.
 */
export function startSocket(token: string, onReload: () => void): Unsubscribe {
  firstConnectTime = undefined;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function disconnect() {
    clearTimeout(reconnectTimer);
    connection?.close();
    connection = undefined;
    useSocketStatusStore.setState({ isConnected: false });
  }

  function connect() {
    disconnect();
    if (onlineManager.isOnline()) {
      connection = openConnection({
        authentication: { type: 'authenticate', token, lastEventId: getLastEventId() },
        onMessage: handleMessage,
        onLoss: handleLoss,
      });
    }
  }

  function handleLoss(closeCode?: number) {
    disconnect();
    if (closeCode === sessionInvalidCloseCode) {
      void revokeSession(token);
      return;
    }
    failureCount += 1;
    reconnectTimer = setTimeout(connect, getBackoffDelay(failureCount, maxReconnectDelayMs));
  }

  function handleReady(message: Schema<'ReadyMessage'>) {
    const isReloadRequired = message.isReloadRequired || firstConnectTime === undefined;
    firstConnectTime ??= Date.parse(message.serverTime);
    setLastEventId(message.lastEventId);
    failureCount = 0;
    synchronizeServerClock(message.serverTime);
    useSocketStatusStore.setState({ isConnected: true });
    if (isReloadRequired) {
      onReload();
    }
  }

  function handleMessage(message: Schema<'ServerMessage'>) {
    if (message.type === 'ready') {
      handleReady(message);
    } else if (message.type === 'event') {
      setLastEventId(message.id);
      dispatchUserEvent(message.event);
    }
    dispatchServerMessage(message);
  }

  function handleFocus(isFocused: boolean) {
    if (isFocused && connection) {
      connection.sendHeartbeat();
    } else if (isFocused) {
      connect();
    }
  }

  const subscriptions = [onlineManager.subscribe(connect), focusManager.subscribe(handleFocus)];
  connect();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    disconnect();
  };
}
