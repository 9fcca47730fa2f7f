import { act } from '@testing-library/react-native';
import type { Schema } from '../src/shared/api/schema';

/** Replaces `WebSocket` with a server that accepts every token and answers heartbeats. */
export function installFakeSocket() {
  const sockets: FakeWebSocket[] = [];
  let lastEventId = 0;

  class FakeWebSocket {
    static OPEN = 1;
    readyState = 0;
    onopen: (() => void) | null = null;
    onclose: ((event: { code: number }) => void) | null = null;
    onmessage: ((event: { data: string }) => void) | null = null;

    constructor() {
      sockets.push(this);
      void Promise.resolve().then(() => this.open());
    }

    open() {
      if (this.readyState === 0) {
        this.readyState = FakeWebSocket.OPEN;
        this.onopen?.();
      }
    }

    send(data: string) {
      const message: Schema<'ClientMessage'> = JSON.parse(data);
      server.sentMessages.push(message);
      if (server.isResponding) {
        void Promise.resolve().then(() => this.respond(message));
      }
    }

    respond(message: Schema<'ClientMessage'>) {
      if (message.type === 'ping') {
        this.receive({ type: 'pong' });
      } else if (message.type === 'authenticate') {
        this.receive({
          type: 'ready',
          lastEventId: message.lastEventId ?? lastEventId,
          isReloadRequired: false,
          serverTime: new Date().toISOString(),
          ...server.readyOverrides,
        });
      }
    }

    receive(message: Schema<'ServerMessage'>) {
      this.onmessage?.({ data: JSON.stringify(message) });
    }

    close(code = 1000) {
      this.readyState = 3;
      this.onclose?.({ code });
    }
  }

  const server = {
    /** What the app has sent, over all connections. */
    sentMessages: [] as Schema<'ClientMessage'>[],
    /** Set it to false to simulate a dead network with an open socket. */
    isResponding: true,
    readyOverrides: {} as Partial<Schema<'ReadyMessage'>>,
    getConnectionCount: () => sockets.length,
    isOpen: () => sockets.at(-1)?.readyState === FakeWebSocket.OPEN,
    emitMessage: (message: Schema<'ServerMessage'>) =>
      act(async () => sockets.at(-1)?.receive(message)),
    emitEvent(event: Schema<'UserEvent'>) {
      lastEventId += 1;
      return server.emitMessage({ type: 'event', id: lastEventId, event });
    },
    close: (code = 1006) => act(async () => sockets.at(-1)?.close(code)),
  };

  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  return server;
}
