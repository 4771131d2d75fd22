import type { z } from 'zod';

/** One REST route. The server validates against it, and clients derive their types from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `:name` segment is a field of `params`. */
  path: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The JSON response. Absent when the response is 204 or is not JSON. */
  response?: z.ZodType;
}

type RequestPart = 'params' | 'query' | 'body';

/** The `params`, `query` and `body` that `E` declares, after validation. */
export type EndpointRequest<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.output<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;
