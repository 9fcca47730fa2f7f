import { useState } from 'react';
import { create } from 'zustand';
import type { Schema } from '../api/schema';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  token: string | undefined;
  account: Schema<'Account'> | undefined;
  /** Whether the server ended the last session, as it does on a suspension. */
  wasRevoked: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
  token: undefined,
  account: undefined,
  wasRevoked: false,
}));

/** The signed-in user, for code that runs only while signed in. */
export function getAccount(): Schema<'Account'> {
  const { account } = useSessionStore.getState();
  if (!account) {
    throw new Error('getAccount was called with no signed-in user.');
  }
  return account;
}

/** The signed-in user, for screens behind sign-in. It stays defined until they unmount. */
export function useAccount(): Schema<'Account'> {
  const [initialAccount] = useState(getAccount);
  return useSessionStore((state) => state.account) ?? initialAccount;
}

/** Like `useAccount().id`, but a change of points or profile causes no render. */
export function useAccountId(): string {
  const [accountId] = useState(() => getAccount().id);
  return accountId;
}
