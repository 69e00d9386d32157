import {test} from '@playwright/test';
import type {AxiosInstance} from 'axios';

import {
  responders,
  startLanguageService,
} from '../../server/test/language-service';
import {createApiClient} from './createApiClient';
import {startServer, type RunningServer} from './startServer';

interface TestFixtures {
  /** Option: connects the server to `languageService`. */
  hasLanguageService: boolean;
  apiUrl: string;
  /** A client without a session, for public and /dev routes. */
  api: AxiosInstance;
}

interface WorkerFixtures {
  languageService: Awaited<ReturnType<typeof startLanguageService>>;
  getServer: (hasLanguageService: boolean) => Promise<RunningServer>;
}

export const serverTest = test.extend<TestFixtures, WorkerFixtures>({
  hasLanguageService: [false, {option: true}],

  languageService: [
    async ({}, provide) => {
      const languageService = await startLanguageService();
      await provide(languageService);
      await languageService.close();
    },
    {scope: 'worker'},
  ],

  getServer: [
    async ({languageService}, provide) => {
      const servers = new Map<boolean, RunningServer>();
      const languageServiceEnv = {
        LANGUAGE_SERVICE_URL: languageService.url,
        LANGUAGE_SERVICE_MODEL: 'test-model',
        LANGUAGE_SERVICE_PROVIDER_NAME: 'Example AI',
      };

      await provide(async hasLanguageService => {
        const server =
          servers.get(hasLanguageService) ??
          (await startServer(hasLanguageService ? languageServiceEnv : {}));
        servers.set(hasLanguageService, server);
        return server;
      });

      await Promise.all([...servers.values()].map(server => server.stop()));
    },
    {scope: 'worker'},
  ],

  apiUrl: [
    async (
      {getServer, hasLanguageService, languageService},
      provide,
      testInfo,
    ) => {
      const server = await getServer(hasLanguageService);
      await createApiClient(server.url).put('/dev/clock', {time: null});
      languageService.responder = responders.valid;
      languageService.requests = [];

      await provide(server.url);

      await testInfo.attach('server output', {body: server.flushOutput()});
    },
    // The start of a server does not count towards the test's timeout.
    {timeout: 120_000},
  ],

  api: ({apiUrl}, provide) => provide(createApiClient(apiUrl)),
});
