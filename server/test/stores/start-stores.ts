import type {Clock} from '../../src/clock.ts';
import {
  createReceiptVerifiers,
  storeEnvSchema,
} from '../../src/modules/purchases/store-env.ts';
import {APP_STORE_ENV, AppStoreServer} from './app-store-server.ts';
import {GOOGLE_PLAY_ENV, GooglePlayServer} from './google-play-server.ts';

const FIXED_CLOCK: Clock = {
  getCurrentTime: () => new Date('2027-01-04T09:00:00Z'),
};

/** Starts both local stores for the current test and points the production verifiers at them. */
export async function startStores(clock = FIXED_CLOCK) {
  const appStore = await new AppStoreServer().start();
  const googlePlay = await new GooglePlayServer().start();
  const env = storeEnvSchema.parse({...APP_STORE_ENV, ...GOOGLE_PLAY_ENV});
  const endpoints = {
    appStore: appStore.origins,
    googlePlay: googlePlay.endpoints,
  };
  const verifiers = createReceiptVerifiers(env, clock, endpoints);
  return {
    appStore,
    googlePlay,
    endpoints,
    appStoreVerifier: verifiers.appStore!,
    googlePlayVerifier: verifiers.googlePlay!,
  };
}
