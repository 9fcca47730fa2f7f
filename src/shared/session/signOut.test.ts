import { waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../../test/builders';
import {
  createEnvironment,
  createSignedOutEnvironment,
  sessionToken,
} from '../../../test/environment';
import { failWith } from '../../../test/fakeServer';
import { startServices } from '../../../test/startServices';
import { startSession } from './session';
import { useSessionStore } from './sessionStore';
import { signOut } from './signOut';

const signOutRoute = 'POST /auth/sign-out';

async function waitForTokenDeletion({ keychain }) {
  await waitFor(async () => expect(await keychain.getToken()).toBeNull());
}

it('revokes the token on the server and deletes it', async () => {
  const { server, platform } = await createEnvironment();
  server.on(signOutRoute);
  await startServices();

  await signOut();

  await waitForTokenDeletion(platform);
  expect(server.getRequests(signOutRoute)).toMatchObject([{ token: sessionToken }]);
});

it('revokes the token when the network returns', async () => {
  const { server, platform, setOnline } = await createEnvironment();
  server.on(signOutRoute);
  await setOnline(false);
  await startServices();
  await signOut();
  await startServices();
  expect(useSessionStore.getState().status).toBe('signedOut');

  await setOnline(true);

  await waitForTokenDeletion(platform);
  expect(server.getRequests(signOutRoute)[0]).toMatchObject({ token: sessionToken });
});

it('revokes a token that is stored with no account at start-up', async () => {
  const { server, platform } = createSignedOutEnvironment();
  server.on(signOutRoute, failWith(401, 'unauthenticated'));
  await platform.keychain.setToken('old-token');

  await startServices();

  await waitForTokenDeletion(platform);
  expect(server.getRequests(signOutRoute)).toMatchObject([{ token: 'old-token' }]);
});

it('keeps the token of a user who signs in before the revocation', async () => {
  const { server, platform, setOnline } = await createEnvironment();
  server.on(signOutRoute);
  await setOnline(false);
  await startServices();
  await signOut();
  await startSession({ token: 'next-token', user: buildAccount() });
  const getToken = jest.spyOn(platform.keychain, 'getToken');

  await setOnline(true);

  await waitFor(() => expect(getToken).toHaveBeenCalled());
  expect(await platform.keychain.getToken()).toBe('next-token');
});
