import type {
  HttpMethod,
  PathOf,
  RequestArguments,
  ResponseBody,
} from '../../src/shared/api/operationTypes';
import type { paths } from '../../src/shared/api/schema.gen';
import { serverUrl } from './addresses';

interface RequestOptions {
  token?: string;
  path?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

/** Sends a request to the server. Rejects with the status and body of any response but 2xx. */
export async function sendRequest<Body>(
  method: HttpMethod,
  template: string,
  { token, path = {}, query, body }: RequestOptions = {},
): Promise<Body> {
  const url = new URL(
    template.replace(/\{(\w+)\}/g, (_, name) => path[name]),
    serverUrl,
  );
  url.search = new URLSearchParams(query).toString();
  const isForm = body instanceof FormData;
  const response = await fetch(url, {
    method: method.toUpperCase(),
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(!isForm && { 'Content-Type': 'application/json' }),
    },
    body: isForm ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url.pathname} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : (undefined as Body);
}

/** Creates a client with the call signatures of the app's `api`, for the session of `token`. */
export function createApiClient(token?: string) {
  const createMethod =
    <Method extends HttpMethod>(method: Method) =>
    <Path extends PathOf<Method>>(
      path: Path,
      ...[options]: RequestArguments<paths[Path][Method]>
    ) =>
      sendRequest<ResponseBody<paths[Path][Method]>>(method, path, {
        ...(options as RequestOptions),
        token,
      });

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
