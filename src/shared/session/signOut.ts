import { onlineManager } from '@tanstack/react-query';
import { isTransientError } from '../api/apiError';
import { api } from '../api/client';
import { deleteStoredToken, endSession } from './session';
import { useSessionStore } from './sessionStore';

/** Resolves with false if the request has to be repeated. */
function requestRevocation(token: string): Promise<boolean> {
  return api.post('/auth/sign-out', { token }).then(
    () => true,
    (error: unknown) => !isTransientError(error),
  );
}

/** Requests the revocation now, and again on each reconnect until the server has processed it. */
function revokeToken(token: string): void {
  async function attemptRevocation() {
    if (onlineManager.isOnline() && (await requestRevocation(token))) {
      unsubscribe();
      await deleteStoredToken(token);
    }
  }

  const unsubscribe = onlineManager.subscribe(() => void attemptRevocation());
  void attemptRevocation();
}

/**
 * Signs out at once, also with no network. `token` stays in the keychain, with no account, until
 * the server has revoked it, so that the next start of the app can repeat the request.
 */
export async function signOut(token = useSessionStore.getState().token): Promise<void> {
  if (token) {
    revokeToken(token);
  }
  await endSession({ isTokenKept: true });
}
