import { api, FILE_TYPE, pathOf, type Answer, type Route, type Sent } from '@food/core';
import { signUp } from './sign-up';

/** Calls a running server through the routes of the contract. */
export function httpClient(url: string, token: string | null = null) {
  /** The status and body, whatever they are. */
  async function send<R extends Route>(route: R, input?: Sent<R>, headers = {}) {
    const { params, query = {}, body, file } = input ?? {};
    const search = new URLSearchParams(
      Object.entries(query).filter(([, value]) => value !== undefined),
    );
    const response = await fetch(`${url}/v1${pathOf(route, params)}?${search}`, {
      method: route.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
        ...(route.file && { 'content-type': FILE_TYPE }),
        ...headers,
      },
      body: file ?? (body && JSON.stringify(body)),
      signal: AbortSignal.timeout(60_000),
    });
    return { status: response.status, body: await response.json() };
  }

  /** The answer; anything but a success is thrown. */
  async function call<R extends Route>(
    route: R,
    input?: Sent<R>,
    headers = {},
  ): Promise<Answer<R>> {
    const { status, body } = await send(route, input, headers);
    if (status === 200) return body;
    throw new Error(`${route.method} ${route.path} answered ${status}: ${JSON.stringify(body)}`);
  }

  async function tus(method: string, path: string, headers = {}, body?: Uint8Array) {
    const response = await fetch(`${url}/v1/uploads${path}`, {
      method,
      headers: { authorization: `Bearer ${token}`, 'tus-resumable': '1.0.0', ...headers },
      body,
    });
    if (!response.ok) throw new Error(`${method} /uploads answered ${response.status}`);
    return response.headers;
  }

  async function beginUpload(length: number): Promise<string> {
    return (await tus('POST', '', { 'upload-length': length })).get('location').split('/').pop();
  }

  async function uploadOffset(uploadId: string): Promise<number> {
    return Number((await tus('HEAD', `/${uploadId}`)).get('upload-offset'));
  }

  async function sendChunk(uploadId: string, offset: number, bytes: Uint8Array): Promise<void> {
    const headers = { 'upload-offset': offset, 'content-type': 'application/offset+octet-stream' };
    await tus('PATCH', `/${uploadId}`, headers, bytes);
  }

  /** Uploads a file in one piece, and resolves to its media path. */
  async function upload(bytes: Uint8Array, purpose = 'photo'): Promise<string> {
    const uploadId = await beginUpload(bytes.length);
    await sendChunk(uploadId, 0, bytes);
    return (await call(api.createMedia, { body: { uploadId, purpose } })).path;
  }

  return { token, send, call, upload, beginUpload, uploadOffset, sendChunk };
}

/** A new, signed-in diner on a running server. */
export function signUpAt(url: string, details = {}) {
  return signUp((token) => httpClient(url, token), details);
}
