import type { Schema } from '../api/schema';
import { resolveServerUrl } from '../api/serverUrl';

export const heartbeatIntervalMs = 20_000;
export const responseTimeoutMs = 10_000;

interface ConnectionOptions {
  authentication: Schema<'AuthenticateMessage'>;
  onMessage: (message: Schema<'ServerMessage'>) => void;
  /** Called once, with no `closeCode` after a timeout. Not called after `close`. */
  onLoss: (closeCode?: number) => void;
}

export interface Connection {
  send: (message: Schema<'ClientMessage'>) => void;
  /** Reports a loss unless the server sends something within `responseTimeoutMs`. */
  sendHeartbeat: () => void;
  close: () => void;
}

/** Opens one WebSocket, authenticates it and watches it with a heartbeat. */
export function openConnection({
  authentication,
  onMessage,
  onLoss,
}: ConnectionOptions): Connection {
  const socket = new WebSocket(resolveServerUrl('/realtime').replace(/^http/, 'ws'));
  const heartbeatTimer = setInterval(sendHeartbeat, heartbeatIntervalMs);
  let responseTimer: ReturnType<typeof setTimeout> | undefined;

  function send(message: Schema<'ClientMessage'>) {
    if (socket.readyState === WebSocket.OPEN) {
      socket.send(JSON.stringify(message));
    }
  }

  function expectResponse() {
    responseTimer ??= setTimeout(() => reportLoss(), responseTimeoutMs);
  }

  function sendHeartbeat() {
    expectResponse();
    send({ type: 'ping' });
  }

  function close() {
    clearInterval(heartbeatTimer);
    clearTimeout(responseTimer);
    socket.onmessage = null;
    socket.onclose = null;
    // On Android, `close` does nothing while the socket is connecting.
    socket.onopen = () => socket.close();
    socket.close();
  }

  function reportLoss(closeCode?: number) {
    close();
    onLoss(closeCode);
  }

  socket.onopen = () => send(authentication);
  socket.onclose = (event) => reportLoss(event.code);
  socket.onmessage = (event) => {
    clearTimeout(responseTimer);
    responseTimer = undefined;
    onMessage(JSON.parse(event.data as string) as Schema<'ServerMessage'>);
  };
  expectResponse();

  return { send, sendHeartbeat, close };
}
