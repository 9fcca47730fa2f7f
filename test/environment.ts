import { act } from '@testing-library/react-native';
import { setPlatform } from '../src/platform/platform';
import { queryClient } from '../src/shared/api/queryClient';
import type { Schema } from '../src/shared/api/schema';
import { clearUploads } from '../src/shared/media/uploads';
import { startSession } from '../src/shared/session/session';
import { useSessionStore } from '../src/shared/session/sessionStore';
import { buildAccount, buildImage } from './builders';
import { createFakePlatform } from './fakes/createFakePlatform';
import { installFakeServer } from './fakeServer';
import { installFakeSocket } from './fakeSocket';

export const sessionToken = 'session-token';

// A finite gcTime leaves a timer per query and mutation, which keeps Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

/** Drops what a restart drops. The fake platform keeps the device's storage. */
export function resetMemory(): void {
  queryClient.clear();
  clearUploads();
  useSessionStore.setState(useSessionStore.getInitialState(), true);
}

/** Installs a fake device with no session, a fake HTTP server and a fake socket. */
export function createSignedOutEnvironment() {
  const platform = createFakePlatform();
  let isOnline = true;
  const server = installFakeServer(() => isOnline);
  const socket = installFakeSocket();
  setPlatform(platform);
  resetMemory();
  server.on('POST /media', ({ query }) => buildImage({ id: String(query.id) }));

  async function setOnline(value: boolean) {
    isOnline = value;
    await act(async () => platform.network.setOnline(value));
  }

  return { platform, server, socket, setOnline };
}

/** Like `createSignedOutEnvironment`, with a session stored on the device. */
export async function createEnvironment(accountOverrides: Partial<Schema<'Account'>> = {}) {
  const environment = createSignedOutEnvironment();
  const account = buildAccount(accountOverrides);
  environment.server.on('GET /me', account);
  await startSession({ token: sessionToken, user: account });
  resetMemory();
  return { ...environment, account };
}

export type Environment = Awaited<ReturnType<typeof createEnvironment>>;
