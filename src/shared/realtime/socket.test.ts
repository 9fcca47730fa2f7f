import { createEnvironment, type Environment, sessionToken } from '../../../test/environment';
import { advanceTime, startServices } from '../../../test/startServices';
import { queryClient } from '../api/queryClient';
import { endSession, startSession } from '../session/session';
import { useSessionStore } from '../session/sessionStore';
import { subscribeToChannel } from './channels';
import { heartbeatIntervalMs, responseTimeoutMs } from './connection';
import { getServerTime } from './serverClock';
import { useSocketStatusStore } from './socket';

const firstReconnectDelayMs = 1_000;
const channel = { kind: 'topic', id: 'topic-id' } as const;
let environment: Environment;

const getSentMessages = (type: string) =>
  environment.socket.sentMessages.filter((message) => message.type === type);

async function reconnect() {
  await environment.socket.close(1012);
  await advanceTime(firstReconnectDelayMs);
}

beforeEach(async () => {
  jest.useFakeTimers();
  environment = await createEnvironment();
  await startServices();
});

it('authenticates in its first message', () => {
  expect(environment.socket.sentMessages).toEqual([{ type: 'authenticate', token: sessionToken }]);
});

it('resumes after the last event id', async () => {
  const event = { type: 'account.changed', account: environment.account } as const;
  await environment.socket.emitMessage({ type: 'event', id: 41, event });

  await reconnect();

  expect(getSentMessages('authenticate')[1]).toMatchObject({ lastEventId: 41 });
});

it('resumes after the last event id following a restart', async () => {
  const event = { type: 'account.changed', account: environment.account } as const;
  await environment.socket.emitMessage({ type: 'event', id: 41, event });

  await startServices();

  expect(getSentMessages('authenticate')[1]).toMatchObject({ lastEventId: 41 });
});

it('does not resume the stream of the previous user', async () => {
  await endSession();

  await startSession({ token: 'next-token', user: environment.account });
  await advanceTime(0);

  expect(getSentMessages('authenticate')[1]).toEqual({ type: 'authenticate', token: 'next-token' });
});

it.each([true, false])('invalidates queries if isReloadRequired is %s', async (expected) => {
  queryClient.setQueryData(['items'], []);
  environment.socket.readyOverrides = { isReloadRequired: expected };

  await reconnect();

  expect(queryClient.getQueryState(['items'])?.isInvalidated).toBe(expected);
});

it('stays connected while heartbeats are answered', async () => {
  await advanceTime(5 * heartbeatIntervalMs);

  expect(environment.socket.getConnectionCount()).toBe(1);
});

it('disconnects when a heartbeat is not answered', async () => {
  environment.socket.isResponding = false;

  await advanceTime(heartbeatIntervalMs + responseTimeoutMs);

  expect(useSocketStatusStore.getState().isConnected).toBe(false);
});

it('waits longer after each consecutive failure', async () => {
  environment.socket.isResponding = false;
  await reconnect();
  await environment.socket.close();
  await advanceTime(2 * firstReconnectDelayMs);
  const expected = environment.socket.getConnectionCount();

  await environment.socket.close();
  await advanceTime(2 * firstReconnectDelayMs - 1);

  expect(environment.socket.getConnectionCount()).toBe(expected);
});

it('makes no attempt while offline', async () => {
  await environment.setOnline(false);

  await advanceTime(60_000);

  expect(environment.socket.getConnectionCount()).toBe(1);
});

it('reconnects with no delay when the network returns', async () => {
  await environment.setOnline(false);

  await environment.setOnline(true);

  expect(useSocketStatusStore.getState().isConnected).toBe(true);
});

it('ends the session on close code 4401', async () => {
  await environment.socket.close(4401);

  expect(useSessionStore.getState().status).toBe('signedOut');
});

it("follows the server's clock", async () => {
  const serverTime = '2031-05-01T10:00:00Z';
  environment.socket.readyOverrides = { serverTime };

  await environment.setOnline(false);
  await environment.setOnline(true);

  expect(getServerTime()).toBe(Date.parse(serverTime));
});

it('renews a channel subscription after a reconnect', async () => {
  const unsubscribe = subscribeToChannel(channel);

  await reconnect();

  expect(getSentMessages('subscribe')).toHaveLength(2);
  unsubscribe();
});

it('leaves a channel only with its last subscriber', () => {
  const unsubscribeFirst = subscribeToChannel(channel);
  const unsubscribeSecond = subscribeToChannel(channel);

  unsubscribeFirst();
  expect(getSentMessages('unsubscribe')).toEqual([]);
  unsubscribeSecond();
  expect(getSentMessages('unsubscribe')).toEqual([{ type: 'unsubscribe', channel }]);
});
