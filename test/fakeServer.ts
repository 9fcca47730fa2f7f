import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { ApiError, type ApiErrorDetails } from '../src/shared/api/apiError';
import { httpClient } from '../src/shared/api/httpClient';

export interface FakeRequest {
  /** The method and path without the query, such as `GET /topics/42`. */
  route: string;
  path: Record<string, string>;
  query: Record<string, unknown>;
  body: unknown;
  token: string | undefined;
}

type Handler = (request: FakeRequest) => unknown;

/** A handler that answers with an error of the contract. */
export function failWith(
  status: number,
  code: ApiErrorDetails['code'],
  details: Partial<ApiErrorDetails> = {},
): Handler {
  return () => {
    throw new ApiError({ code, message: code, ...details }, status);
  };
}

/** A handler whose response is lost. */
export const dropResponse: Handler = () => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
};

function matchRoute(template: string, route: string): Record<string, string> | undefined {
  const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(route);
  return match ? { ...match.groups } : undefined;
}

function readRequest(config: InternalAxiosRequestConfig): FakeRequest {
  return {
    route: `${config.method?.toUpperCase()} ${config.url?.replace(/^http:\/\/[^/]+/, '')}`,
    path: {},
    query: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: config.headers.Authorization?.toString().replace('Bearer ', ''),
  };
}

/** Replaces axios's transport. A route with no handler answers 404. */
export function installFakeServer(isOnline: () => boolean) {
  const handlers: { template: string; handler: Handler }[] = [];
  const requests: FakeRequest[] = [];

  function handleRequest(request: FakeRequest): unknown {
    if (!isOnline()) {
      return dropResponse(request);
    }
    requests.push(request);
    for (const { template, handler } of handlers) {
      const path = matchRoute(template, request.route);
      if (path) {
        return handler(Object.assign(request, { path }));
      }
    }
    return failWith(404, 'notFound')(request);
  }

  httpClient.defaults.adapter = async (config) => {
    const createResponse = (status: number, data: unknown): AxiosResponse => ({
      status,
      data,
      config,
      statusText: '',
      headers: {},
    });
    try {
      const body = await handleRequest(readRequest(config));
      return createResponse(body === undefined ? 204 : 200, body);
    } catch (error) {
      if (error instanceof ApiError) {
        const response = createResponse(error.status ?? 500, error.details);
        throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, {}, response);
      }
      throw Object.assign(error as Error, { config });
    }
  };

  return {
    /**
     * Answers `template`, such as `GET /topics/{topicId}`, with a body or a handler's result. With
     * neither, the status is 204. The latest call for a route wins.
     */
    on(template: string, response?: Handler | object) {
      const handler = typeof response === 'function' ? (response as Handler) : () => response;
      handlers.unshift({ template, handler });
    },
    getRequests: (template: string) => requests.filter(({ route }) => matchRoute(template, route)),
  };
}
