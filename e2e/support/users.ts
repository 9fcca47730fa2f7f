import { randomInt } from 'node:crypto';
import type { Schema } from '../../src/shared/api/schema';
import { type ApiClient, createApiClient, sendRequest } from './apiClient';

export interface ApiUser extends Schema<'Session'> {
  api: ApiClient;
}

async function requestSession(path: string, body: object): Promise<ApiUser> {
  const session = await sendRequest<Schema<'Session'>>('post', path, { body });
  return { ...session, api: createApiClient(session.token) };
}

/** Registers a user with a completed profile and a number of their own. */
export function createUser(displayName = 'Alex Morgan'): Promise<ApiUser> {
  return requestSession('/dev/users', { displayName });
}

/** Starts a session for a user of the demo data, which all tests share. */
export function getDemoUser(username: string): Promise<ApiUser> {
  return requestSession('/dev/sessions', { username });
}

/** Returns a random valid British mobile number in E.164 form. */
export function createPhoneNumber(): string {
  return `+4474${randomInt(10_000_000, 50_000_000)}`;
}

export async function getSmsCode(phone: string): Promise<string> {
  const { code } = await sendRequest<{ code: string }>('get', '/dev/sms', { query: { phone } });
  return code;
}
