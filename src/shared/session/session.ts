import { getPlatform } from '../../platform/platform';
import type { Unsubscribe } from '../../platform/subscription';
import type { Schema } from '../api/schema';
import { useSessionStore } from './sessionStore';

type SessionEndListener = () => unknown;

const accountKey = 'account';
const sessionEndListeners = new Set<SessionEndListener>();

function openSessionStorage() {
  return getPlatform().storage.openStore('session');
}

/** Runs `listener` on sign-out and on revocation. Features reset their own state with it. */
export function onSessionEnd(listener: SessionEndListener): Unsubscribe {
  sessionEndListeners.add(listener);
  return () => sessionEndListeners.delete(listener);
}

/** Reads the stored session without a request. Resolves with nothing if there is none. */
export async function readStoredSession(): Promise<Schema<'Session'> | undefined> {
  const [token, accountJson] = await Promise.all([
    getPlatform().keychain.getToken(),
    openSessionStorage().getItem(accountKey),
  ]);
  return token && accountJson
    ? { token, user: JSON.parse(accountJson) as Schema<'Account'> }
    : undefined;
}

/** Stores the result of `POST /auth/verify` and enters the signed-in state. */
export async function startSession({ token, user }: Schema<'Session'>): Promise<void> {
  await getPlatform().keychain.setToken(token);
  await openSessionStorage().setItem(accountKey, JSON.stringify(user));
  useSessionStore.setState({ status: 'signedIn', token, account: user, wasRevoked: false });
}

/** Replaces the signed-in user's record. The record of an ended session is ignored. */
export function setAccount(account: Schema<'Account'>): void {
  if (useSessionStore.getState().account?.id === account.id) {
    useSessionStore.setState({ account });
    void openSessionStorage().setItem(accountKey, JSON.stringify(account));
  }
}

/** Leaves the signed-in state and deletes the user's data from the device, with no request. */
export async function endSession({ wasRevoked = false } = {}): Promise<void> {
  useSessionStore.setState({
    status: 'signedOut',
    token: undefined,
    account: undefined,
    wasRevoked,
  });
  const { keychain, files, notifications } = getPlatform();
  await Promise.all([
    keychain.deleteToken(),
    openSessionStorage().clear(),
    files.deleteAllImages(),
    notifications.cancelAll(),
    ...Array.from(sessionEndListeners, (listener) => listener()),
  ]);
}

/** Ends the session after the server refused `token`, unless a newer session has replaced it. */
export async function revokeSession(token: string): Promise<void> {
  if (useSessionStore.getState().token === token) {
    await endSession({ wasRevoked: true });
  }
}
