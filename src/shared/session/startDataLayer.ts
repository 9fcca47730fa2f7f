import { focusManager, noop, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { getPlatform } from '../../platform/platform';
import type { Unsubscribe } from '../../platform/subscription';
import { api } from '../api/client';
import { queryClient } from '../api/queryClient';
import { clearUploads } from '../media/uploads';
import { clearDrafts, restoreDrafts } from '../offline/drafts';
import { clearQueries, restoreQueries, startQueryPersistence } from '../offline/queryPersistence';
import { clearWrites, restoreWrites } from '../offline/writeQueue';
import { startWriteSender } from '../offline/writeSender';
import { onUserEvent } from '../realtime/listeners';
import { startSocket } from '../realtime/socket';
import { endSession, onSessionEnd, readStoredSession, setAccount } from './session';
import { useSessionStore } from './sessionStore';

function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

function reloadServerData(): void {
  api.get('/me').then(setAccount, noop);
  void queryClient.invalidateQueries();
}

function clearUserData(): Promise<unknown> {
  clearUploads();
  return Promise.all([clearQueries(), clearDrafts(), clearWrites()]);
}

async function restoreSession(): Promise<void> {
  const session = await readStoredSession();
  if (!session) {
    // Completes an interrupted sign-out, and deletes the token that survives a reinstall on iOS.
    await endSession();
    return;
  }
  await Promise.all([restoreQueries(), restoreDrafts(), restoreWrites()]);
  useSessionStore.setState({ status: 'signedIn', token: session.token, account: session.user });
}

/** Runs the socket, the cache and the write queue while a user with a profile is signed in. */
function watchSession(): Unsubscribe {
  let activeToken: string | undefined;
  let stopServices: Unsubscribe = noop;

  const unsubscribe = useSessionStore.subscribe(({ token, account }) => {
    const nextToken = account?.isProfileComplete ? token : undefined;
    if (nextToken === activeToken) {
      return;
    }
    activeToken = nextToken;
    stopServices();
    stopServices = nextToken
      ? combineSubscriptions([
          startQueryPersistence(),
          startWriteSender(),
          startSocket(nextToken, reloadServerData),
        ])
      : noop;
  });

  return () => {
    unsubscribe();
    stopServices();
  };
}

/** Restores the session and starts everything that lives outside components. */
export function startDataLayer(): Unsubscribe {
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const stop = combineSubscriptions([
    () => appStateSubscription.remove(),
    getPlatform().network.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    onUserEvent('account.changed', (event) => setAccount(event.account)),
    onSessionEnd(clearUserData),
    watchSession(),
  ]);
  // Unreadable storage is cleared, or the next user to sign in would inherit its writes.
  restoreSession().catch(() => endSession());
  return stop;
}
