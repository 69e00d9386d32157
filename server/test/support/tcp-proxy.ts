import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import {pipeline} from 'node:stream';
import {onTestFinished} from 'vitest';

const DEFAULT_POSTGRES_PORT = 5432;

/** Forwards a loopback port to `targetUrl`, so that a test can cause an outage without stopping the target. */
export async function startTcpProxy(targetUrl: string) {
  const {hostname, port} = new URL(targetUrl);
  const sockets = new Set<Socket>();
  const server = createServer({noDelay: true}, socket => {
    const upstream = connect({
      host: hostname,
      port: Number(port || DEFAULT_POSTGRES_PORT),
      noDelay: true,
    });
    sockets.add(socket);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = (server.address() as AddressInfo).port;
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${proxyPort}`;

  const proxy = {
    url: url.href,
    /** Drops open connections and refuses new ones. */
    stop() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
    /** Keeps open connections open but forwards nothing from their clients. */
    pause() {
      sockets.forEach(socket => socket.unpipe());
    },
    async restart() {
      await once(server.listen(proxyPort, '127.0.0.1'), 'listening');
    },
  };
  onTestFinished(() => proxy.stop());
  return proxy;
}
