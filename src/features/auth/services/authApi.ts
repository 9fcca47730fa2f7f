import { hasErrorCode } from '../../../shared/api/apiError';
import { api } from '../../../shared/api/client';
import { createId } from '../../../shared/api/createId';
import type { Schema } from '../../../shared/api/schema';

/** A number to which a code has been sent. */
export interface CodeRequest {
  phone: string;
  /** When another code can be requested, in milliseconds since the epoch on the device's clock. */
  resendAt: number;
}

export function getDeadline(secondsFromNow = 0): number {
  return Date.now() + secondsFromNow * 1000;
}

/** Sends a code. If one was sent a moment ago, that one stands and no error is raised. */
export async function requestCode(
  phone: string,
  purpose: Schema<'CodePurpose'>,
): Promise<CodeRequest> {
  try {
    const body = { phone, purpose, requestId: createId() };
    const delivery = await api.post('/auth/request-code', { body });
    return { phone: delivery.phone, resendAt: getDeadline(delivery.resendAfterSeconds) };
  } catch (error) {
    if (hasErrorCode(error, 'codeResendTooSoon')) {
      return { phone, resendAt: getDeadline(error.details.retryAfterSeconds) };
    }
    throw error;
  }
}

export function verifyCode(body: Schema<'VerifyCodeRequest'>) {
  return api.post('/auth/verify', { body });
}

export function getUsernameAvailability(username: string, signal: AbortSignal) {
  return api.get('/username-availability', { query: { username }, signal });
}

export function completeProfileSetup(body: Schema<'ProfileSetupRequest'>) {
  return api.put('/me/setup', { body });
}

export function getOperator() {
  return api.get('/operator');
}
