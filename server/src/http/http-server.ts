import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {serve} from '@hono/node-server';
import {StartupError} from '../startup.ts';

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

export async function startHttpServer(
  options: HttpServerOptions,
): Promise<HttpServer> {
  const server = serve(options);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new StartupError(
          `Port ${options.port} is in use. Stop the process that uses it, or set PORT.`,
        )
      : error;
  });
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      await once(server.close(), 'close');
    },
  };
}
