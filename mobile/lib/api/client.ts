import { FILE_TYPE, pathOf, type Answer, type Route, type Sent } from '@food/core';
import { create, isAxiosError } from 'axios';
import { apiUrl } from './address';
import { attempt, authHeaders, TIMEOUT_MS, type AttemptOptions, type Endpoint } from './attempt';
import { noAnswer, refusalOf } from './error';

export const http = create({ timeout: TIMEOUT_MS, validateStatus: null });

/** A file goes in one piece, perhaps over a poor connection. */
const FILE_TIMEOUT_MS = 180_000;

/** `Sent`, for code that handles any route. */
export interface Input {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: Uint8Array | string;
}

export interface CallOptions extends AttemptOptions {
  idempotencyKey?: string;
}

export function request(
  endpoint: Endpoint,
  { params, query, body, file }: Input,
  { idempotencyKey, signal, retry = true }: CallOptions = {},
): Promise<unknown> {
  const exchange = async (): Promise<unknown> => {
    const response = await http
      .request<unknown>({
        method: endpoint.method,
        url: apiUrl(pathOf(endpoint as Route, params)),
        params: query,
        data: file ?? body,
        ...(file !== undefined && { timeout: FILE_TIMEOUT_MS }),
        headers: {
          ...authHeaders(),
          ...(body === undefined && { 'Content-Type': file !== undefined && FILE_TYPE }),
          ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        },
        signal,
      })
      .catch((error: unknown) => {
        throw isAxiosError(error) ? noAnswer() : error;
      });
    const { status, data, headers } = response;
    if (status >= 300) throw refusalOf(status, data, headers['retry-after']);
    // A Wi-Fi sign-in page answers 200 too.
    if (typeof data !== 'object' || data === null) throw noAnswer();
    return data;
  };
  // The server keeps no keys for /auth, so a repeat there could take effect twice.
  const repeatable =
    endpoint.method === 'GET' || (Boolean(idempotencyKey) && !endpoint.path.startsWith('/auth/'));
  return attempt(endpoint, exchange, { signal, retry: retry && repeatable });
}

export function call<R extends Route>(
  route: R,
  input: Sent<R>,
  options?: CallOptions,
): Promise<Answer<R>> {
  return request(route, input, options) as Promise<Answer<R>>;
}
