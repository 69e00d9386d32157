import type {Store} from '../../src/modules/entitlements/schemas.ts';
import type {NotificationRequest} from '../../src/modules/purchases/receipt-verifier.ts';
import {
  createSignedInUser,
  TestClock,
  type TestClient,
} from '../support/index.ts';
import {startStores} from './start-stores.ts';

/** Starts a test server whose production verifiers call the local stores, and signs a user in. */
export async function createPurchaseServer() {
  const clock = new TestClock();
  const {appStore, googlePlay, appStoreVerifier, googlePlayVerifier} =
    await startStores(clock);
  const receiptVerifiers = {
    appStore: appStoreVerifier,
    googlePlay: googlePlayVerifier,
  };
  const server = await createSignedInUser({clock, receiptVerifiers});

  function postNotification(
    store: Store,
    {body, authorization}: NotificationRequest,
  ) {
    return server
      .createClient()
      .post(
        `/purchases/notifications/${store}`,
        body,
        authorization ? {Authorization: authorization} : {},
      );
  }

  /** Posts an App Store notification and runs the jobs that are then queued. */
  async function deliverAppStoreNotification(
    notificationType: string,
    signedTransactionInfo: string,
  ) {
    const response = await postNotification(
      'appStore',
      await appStore.createNotification(notificationType, {
        signedTransactionInfo,
      }),
    );
    await server.runJobs();
    return response;
  }

  /** Posts a Play notification and runs the jobs that are then queued. */
  async function deliverPlayNotification(event: object) {
    const response = await postNotification(
      'googlePlay',
      await googlePlay.createNotification(event),
    );
    await server.runJobs();
    return response;
  }

  return {
    ...server,
    appStore,
    googlePlay,
    receiptVerifiers,
    postNotification,
    deliverAppStoreNotification,
    deliverPlayNotification,
  };
}

export function postReceipt(
  client: TestClient,
  store: Store,
  receipt: string,
  {transferConfirmed = false} = {},
) {
  return client.post('/purchases/verify', {store, receipt, transferConfirmed});
}

/** Returns the user's entitlements as sorted `productId:state` strings. */
export async function listEntitlements(client: TestClient): Promise<string[]> {
  const {body} = await client.get('/home');
  return body.entitlements
    .map(
      ({productId, state}: Record<string, string>) => `${productId}:${state}`,
    )
    .sort();
}
