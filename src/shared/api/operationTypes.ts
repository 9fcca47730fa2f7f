import type { paths } from './schema.gen';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths of the contract that declare an operation for `Method`. */
export type PathOf<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

export interface TransportOptions {
  /** Replaces the token of the current session. */
  token?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
  onUploadProgress?: (fraction: number) => void;
}

type ParameterOptions<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type BodyOption<Operation> = Operation extends { requestBody: { content: infer Content } }
  ? { body: Content extends { 'application/json': infer Body } ? Body : FormData }
  : { body?: never };

type RequestOptions<Operation> = ParameterOptions<Operation> &
  BodyOption<Operation> &
  TransportOptions;

/** The options argument is optional if the operation has no required parameter and no body. */
export type RequestArguments<Operation> =
  object extends RequestOptions<Operation>
    ? [options?: RequestOptions<Operation>]
    : [options: RequestOptions<Operation>];

type JsonContent<Response> = Response extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

export type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[Exclude<keyof Responses, 'default'>]>
  : never;
