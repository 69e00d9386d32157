import {act, render, screen} from '@testing-library/react-native';
import {CanceledError} from 'axios';
import MockAdapter from 'axios-mock-adapter';
import {AppState, type AppStateStatus} from 'react-native';

import {App} from '../src/app';
import type {Home} from '../src/shared/api';
import {advanceTime} from './advanceTime';
import {createFakeServices} from './createFakeServices';
import {createHome} from './fixtures/home';
import {createPillList} from './fixtures/quiz';

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) =>
      act(async () => listeners.forEach(listener => listener(value))),
  };
}

/**
 * A phone with fake services and a mocked HTTP server. The server answers Home from `device.home`,
 * and also the pills, their illustrations and `PATCH /me`. Storage survives `restart`.
 */
export function createTestDevice(homeOverrides: Partial<Home> = {}) {
  let isOnline = true;
  const connectivity = createEmitter<boolean>();
  const appState = createEmitter<AppStateStatus>();
  const services = createFakeServices({
    subscribe(listener) {
      listener(isOnline);
      return connectivity.subscribe(listener);
    },
  });
  const server = new MockAdapter(services.httpClient);

  services.httpClient.interceptors.request.use(request =>
    isOnline ? request : Promise.reject(new Error('Network Error')),
  );
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => ({
      remove: appState.subscribe(listener as (status: AppStateStatus) => void),
    }));

  const device = {
    services,
    server,
    home: createHome(homeOverrides),
    async launch() {
      await render(<App services={services} />);
    },
    /** Launches with a stored session and waits for Home. */
    async launchSignedIn() {
      await device.storeSession();
      await device.launch();
      await screen.findByText('Your eight pills');
    },
    storeSession: (): Promise<void> =>
      services.tokenStorage.setCredentials('session', {
        userId: device.home.user.id,
        token: 'token-1',
      }),
    async restart() {
      await screen.unmount();
      await device.launch();
    },
    async setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      await connectivity.emit(nextIsOnline);
    },
    async returnToForeground() {
      await appState.emit('background');
      await appState.emit('active');
    },
    /** Withholds the next response for `path` until the returned function is called. */
    deferNextResponse(path: string) {
      const {interceptors} = services.httpClient;
      let releaseResponse = () => {};
      const interceptorId = interceptors.response.use(async response => {
        if (response.config.url === path) {
          interceptors.response.eject(interceptorId);
          await new Promise<void>(resolve => (releaseResponse = resolve));
          if (response.config.signal?.aborted) {
            throw new CanceledError();
          }
        }
        return response;
      });
      return () => {
        releaseResponse();
        return advanceTime(100);
      };
    },
    getRequestBodies: (method: string, path: string | RegExp) =>
      server.history[method.toLowerCase() as 'get']
        .filter(request =>
          typeof path === 'string'
            ? request.url === path
            : path.test(request.url ?? ''),
        )
        .map(request => JSON.parse(request.data ?? 'null')),
  };

  server.onGet('/home').reply(() => [200, device.home]);
  server.onGet('/me').reply(() => [200, device.home.user]);
  server
    .onGet('/pills')
    .reply(() => [
      200,
      createPillList(device.home.access.current.unlockedPillIds),
    ]);
  server.onGet(/illustrations$/).reply(200, {
    illustrations: {scene: '<svg viewBox="0 0 400 300"><rect/></svg>'},
  });
  server.onPatch('/me').reply(({data}) => {
    device.home.user = {
      ...device.home.user,
      ...JSON.parse(data),
      isConsentRequired: false,
    };
    return [200, device.home.user];
  });

  return device;
}

export type TestDevice = ReturnType<typeof createTestDevice>;
