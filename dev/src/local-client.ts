import { FILE_TYPE, pathOf, type Answer, type Route, type Sent } from '@food/core';
import type { FastifyInstance } from 'fastify';

interface Parts {
  params?: Record<string, unknown>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: object;
  file?: Uint8Array | string;
}

export interface LocalClient {
  token: string | null;
  /** The status and body, whatever they are. */
  send: <R extends Route>(
    route: R,
    input?: Sent<R>,
    headers?: Record<string, string>,
  ) => Promise<{ status: number; body: unknown }>;
  /** The answer; anything but a success is thrown. */
  call: <R extends Route>(route: R, input?: Sent<R>) => Promise<Answer<R>>;
}

/** Calls the real routes without a socket, for the sample community, tests and benchmarks. */
export function localClient(app: FastifyInstance, token: string | null = null): LocalClient {
  const send: LocalClient['send'] = async (route, input, headers) => {
    const { params, query = {}, body, file } = (input ?? {}) as Parts;
    const given = Object.entries(query).filter(([, value]) => value !== undefined);
    const response = await app.inject({
      method: route.method,
      url: `/v1${pathOf(route, params)}`,
      query: Object.fromEntries(given.map(([name, value]) => [name, String(value)])),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(route.file && { 'content-type': FILE_TYPE }),
        ...headers,
      },
      payload: file === undefined ? body : Buffer.from(file),
    });
    return { status: response.statusCode, body: response.json<unknown>() };
  };
  return {
    token,
    send,
    call: async <R extends Route>(route: R, input?: Sent<R>) => {
      const { status, body } = await send(route, input);
      if (status === 200) return body as Answer<R>;
      throw new Error(`${route.method} ${route.path} answered ${status}: ${JSON.stringify(body)}`);
    },
  };
}
