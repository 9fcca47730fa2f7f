import { type AxiosError, isAxiosError } from 'axios';
import { revokeSession } from '../session/session';
import { useSessionStore } from '../session/sessionStore';
import { ApiError } from './apiError';
import { httpClient } from './httpClient';
import type {
  HttpMethod,
  PathOf,
  RequestArguments,
  ResponseBody,
  TransportOptions,
} from './operationTypes';
import type { Schema } from './schema';
import type { paths } from './schema.gen';
import { resolveServerUrl } from './serverUrl';

interface UntypedOptions extends TransportOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

function fillPath(template: string, values: UntypedOptions['path'] = {}): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(values[name] ?? ''),
  );
}

function isErrorBody(body: unknown): body is Schema<'Error'> {
  return typeof body === 'object' && body !== null && 'code' in body;
}

function createApiError({ response, message }: AxiosError): ApiError {
  if (!response) {
    return new ApiError({ code: 'network', message });
  }
  if (isErrorBody(response.data)) {
    return new ApiError(response.data, response.status);
  }
  // A proxy in front of the server answered, without the contract's error body.
  const code = response.status === 413 ? 'requestTooLarge' : 'unavailable';
  return new ApiError({ code, message }, response.status);
}

async function sendRequest(
  method: HttpMethod,
  template: string,
  options: UntypedOptions = {},
): Promise<unknown> {
  const { path, query, body, signal, timeoutMs, onUploadProgress } = options;
  const token = options.token ?? useSessionStore.getState().token;
  try {
    const response = await httpClient.request<unknown>({
      method,
      url: resolveServerUrl(fillPath(template, path)),
      params: query,
      data: body,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      signal,
      timeout: timeoutMs,
      onUploadProgress: onUploadProgress && ((event) => onUploadProgress(event.progress ?? 0)),
    });
    return response.status === 204 ? undefined : response.data;
  } catch (error) {
    if (!isAxiosError(error)) {
      throw error;
    }
    if (error.response?.status === 401 && token) {
      void revokeSession(token);
    }
    throw createApiError(error);
  }
}

function createMethod<Method extends HttpMethod>(method: Method) {
  return <Path extends PathOf<Method>>(
    path: Path,
    ...[options]: RequestArguments<paths[Path][Method]>
  ) => sendRequest(method, path, options) as Promise<ResponseBody<paths[Path][Method]>>;
}

/**
 * The HTTP API, typed from the contract. A call resolves with the response body and rejects with
 * an `ApiError`: `api.get('/users', { query: { query: 'leo' } })`.
 */
export const api = {
  get: createMethod('get'),
  post: createMethod('post'),
  put: createMethod('put'),
  patch: createMethod('patch'),
  delete: createMethod('delete'),
};
