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
import { clearLastEventId, restoreLastEventId } from '../realtime/lastEventId';
import { onUserEvent } from '../realtime/listeners';
import { startSocket } from '../realtime/socket';
import { endSession, onSessionEnd, readStoredSession, setAccount } from './session';
import { useSessionStore } from './sessionStore';
import { signOut } from './signOut';

function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

function reloadServerData(): void {
  api.get('/me').then(setAccount, noop);
  void queryClient.invalidateQueries();
}

function clearUserData(): Promise<unknown> {
  clearUploads();
  return Promise.all([clearQueries(), clearDrafts(), clearWrites(), clearLastEventId()]);
}

async function restoreSession(): Promise<void> {
  const { token, user } = await readStoredSession();
  if (!token || !user) {
    // Completes a sign-out that was interrupted or had no network.
    await signOut(token);
    return;
  }
  await Promise.all([restoreQueries(), restoreDrafts(), restoreWrites(), restoreLastEventId()]);
  useSessionStore.setState({ status: 'signedIn', token, account: user });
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
          startWriteSender({ isBulk: false }),
          startWriteSender({ isBulk: true }),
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
