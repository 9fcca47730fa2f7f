import { noop } from '@tanstack/react-query';
import { api } from '../api/client';
import { endSession } from './session';

/** Signs out at once, also with no network: the token is then deleted without being revoked. */
export async function signOut(): Promise<void> {
  api.post('/auth/sign-out').catch(noop);
  await endSession();
}
