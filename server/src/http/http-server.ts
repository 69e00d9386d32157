import {once} from 'node:events';
import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {serve} from '@hono/node-server';
import {StartupError} from '../startup.ts';

/** Exceeds the 60 s for which proxies commonly reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 100;

export interface HttpServerOptions {
  fetch: Parameters<typeof serve>[0]['fetch'];
  port: number;
  hostname?: string;
}

export interface HttpServer {
  port: number;
  /** Refuses new connections and waits for open requests. */
  close(): Promise<void>;
}

/** Server.close() alone waits for as long as a client reuses a keep-alive connection. */
async function closeServer(server: Server): Promise<void> {
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const idleCheckTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  await once(server.close(), 'close');
  clearInterval(idleCheckTimer);
}

export async function startHttpServer(
  options: HttpServerOptions,
): Promise<HttpServer> {
  const server = serve(options) as Server;
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new StartupError(
          `Port ${options.port} is in use. Stop the process that uses it, or set PORT.`,
        )
      : error;
  });
  return {
    port: (server.address() as AddressInfo).port,
    close: () => closeServer(server),
  };
}
