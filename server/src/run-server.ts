import {closeDatabaseClients} from './create-dependencies.ts';
import type {Dependencies} from './dependencies.ts';
import {startHttpServer, type HttpServerOptions} from './http/http-server.ts';
import {startWorkers} from './jobs/workers.ts';
import {jobDefinitions} from './modules/index.ts';
import {registerShutdown} from './startup.ts';

/**
 * Serves requests and runs jobs until SIGINT or SIGTERM, then finishes the open
 * ones and exits. Resolves with the port once it listens.
 */
export async function runServer(
  dependencies: Dependencies,
  httpOptions: HttpServerOptions,
): Promise<number> {
  const httpServer = await startHttpServer(httpOptions);
  const workers = await startWorkers(dependencies, jobDefinitions);
  registerShutdown(async () => {
    await Promise.all([httpServer.close(), workers.stop()]);
    await closeDatabaseClients(dependencies);
  });
  return httpServer.port;
}
