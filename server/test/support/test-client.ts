import type {createApp} from '../../src/app.ts';

export interface ClientOptions {
  token?: string;
  ip?: string;
}

type RequestHeaders = Record<string, string>;

export function createTestClient(
  app: ReturnType<typeof createApp>,
  {token, ip = '192.0.2.1'}: ClientOptions,
) {
  /** A string `body` is sent as it is; any other value is sent as JSON. */
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
    headers?: RequestHeaders,
  ) {
    const response = await app.request(
      path,
      {
        method,
        body: typeof body === 'string' ? body : JSON.stringify(body),
        headers: {
          ...(token && {Authorization: `Bearer ${token}`}),
          ...(body !== undefined && {'Content-Type': 'application/json'}),
          ...headers,
        },
      },
      {incoming: {socket: {remoteAddress: ip}}},
    );
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      text,
      body: isJson ? JSON.parse(text) : undefined,
    };
  }

  return {
    sendRequest,
    get: (path: string, headers?: RequestHeaders) =>
      sendRequest('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers?: RequestHeaders) =>
      sendRequest('POST', path, body, headers),
    put: (path: string, body?: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body?: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

export type TestClient = ReturnType<typeof createTestClient>;
