import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosError } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';

function isRetryable(error: AxiosError): boolean {
  if (error.response) {
    return error.response.status >= 500;
  }
  return error.code !== 'ERR_CANCELED' && onlineManager.isOnline();
}

/** The axios instance behind `api`. Array parameters are sent as `name=a&name=b`. */
export const httpClient = axios.create({ timeout: 15_000, paramsSerializer: { indexes: null } });

// Every write of the contract is idempotent, so POST requests are repeated too.
axiosRetry(httpClient, {
  retries: 2,
  retryCondition: isRetryable,
  retryDelay: (retryCount) => exponentialDelay(retryCount),
  shouldResetTimeout: true,
});
