import { createTaskQueue } from '../../platform/createTaskQueue';
import { getPlatform } from '../../platform/platform';
import type { Unsubscribe } from '../../platform/subscription';
import type { Schema } from '../api/schema';
import { useSessionStore } from './sessionStore';

type SessionEndListener = () => unknown;

const accountKey = 'account';
const sessionEndListeners = new Set<SessionEndListener>();
// `deleteStoredToken` reads and then deletes, and a sign-in must not write between the two.
const enqueueKeychainTask = createTaskQueue();

function openSessionStorage() {
  return getPlatform().storage.openStore('session');
}

/** Runs `listener` on sign-out and on revocation. Features reset their own state with it. */
export function onSessionEnd(listener: SessionEndListener): Unsubscribe {
  sessionEndListeners.add(listener);
  return () => sessionEndListeners.delete(listener);
}

/** Reads the stored session without a request. A token with no account awaits its revocation. */
export async function readStoredSession(): Promise<Partial<Schema<'Session'>>> {
  const [token, accountJson] = await Promise.all([
    getPlatform().keychain.getToken(),
    openSessionStorage().getItem(accountKey),
  ]);
  return {
    token: token ?? undefined,
    user: accountJson ? (JSON.parse(accountJson) as Schema<'Account'>) : undefined,
  };
}

/** Stores the result of `POST /auth/verify` and enters the signed-in state. */
export async function startSession({ token, user }: Schema<'Session'>): Promise<void> {
  await enqueueKeychainTask(() => getPlatform().keychain.setToken(token));
  await openSessionStorage().setItem(accountKey, JSON.stringify(user));
  useSessionStore.setState({ status: 'signedIn', token, account: user, wasRevoked: false });
}

/** Deletes `token` from the keychain, unless a newer session has replaced it. */
export function deleteStoredToken(token: string): Promise<void> {
  const { keychain } = getPlatform();
  return enqueueKeychainTask(async () => {
    if ((await keychain.getToken()) === token) {
      await keychain.deleteToken();
    }
  });
}

/** Replaces the signed-in user's record. The record of an ended session is ignored. */
export function setAccount(account: Schema<'Account'>): void {
  if (useSessionStore.getState().account?.id === account.id) {
    useSessionStore.setState({ account });
    void openSessionStorage().setItem(accountKey, JSON.stringify(account));
  }
}

/** Leaves the signed-in state and deletes the user's data from the device, with no request. */
export async function endSession({ wasRevoked = false, isTokenKept = false } = {}): Promise<void> {
  useSessionStore.setState({
    status: 'signedOut',
    token: undefined,
    account: undefined,
    wasRevoked,
  });
  const { keychain, files, notifications } = getPlatform();
  await Promise.all([
    isTokenKept || enqueueKeychainTask(keychain.deleteToken),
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
