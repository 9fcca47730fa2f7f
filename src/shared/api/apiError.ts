import type { Schema } from './schema';

/** A code of the contract, or `network` if no response arrived. */
export type ApiErrorCode = Schema<'ErrorCode'> | 'network';

export type ApiErrorDetails = Omit<Schema<'Error'>, 'code'> & { code: ApiErrorCode };

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The response body, with fields such as `retryAfterSeconds`. */
  readonly details: ApiErrorDetails;
  /** The HTTP status, absent if there was no HTTP response. */
  readonly status: number | undefined;

  constructor(details: ApiErrorDetails, status?: number) {
    super(details.message);
    this.name = 'ApiError';
    this.code = details.code;
    this.details = details;
    this.status = status;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Reports whether the server did not process the request, so that a repeat may succeed. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'network', 'unavailable', 'internal', 'rateLimited');
}
