import {describe, expect, it} from 'vitest';
import {
  createPurchaseServer,
  listEntitlements,
  postReceipt,
} from '../../../test/stores/purchase-server.ts';
import {createTestServer} from '../../../test/support/index.ts';
import {entitlements} from '../entitlements/tables.ts';

describe('POST /purchases/notifications/{store}', () => {
  it('returns 401 for an unsigned App Store payload', async () => {
    const {postNotification} = await createPurchaseServer();

    const response = await postNotification('appStore', {
      body: {signedPayload: 'unsigned'},
    });

    expect(response.status).toBe(401);
  });

  it('returns 401 for a Play message without a token', async () => {
    const {googlePlay, postNotification} = await createPurchaseServer();
    const {body} = await googlePlay.createNotification({testNotification: {}});

    const response = await postNotification('googlePlay', {body});

    expect(response.status).toBe(401);
  });

  it('returns 401 for a store without credentials', async () => {
    const {createClient} = await createTestServer({receiptVerifiers: {}});

    const response = await createClient().post(
      '/purchases/notifications/appStore',
      {},
    );

    expect(response.status).toBe(401);
  });

  it('enqueues one job for twenty parallel deliveries', async () => {
    const {googlePlay, postNotification, runJobs} =
      await createPurchaseServer();
    const request = await googlePlay.createNotification({
      oneTimeProductNotification: {purchaseToken: 'token-1'},
    });

    const responses = await Promise.all(
      Array.from({length: 20}, () => postNotification('googlePlay', request)),
    );

    expect(responses.map(({status}) => status)).toEqual(Array(20).fill(200));
    expect(await runJobs()).toBe(1);
  });

  it('grants a purchase that completed while the app was closed', async () => {
    const {googlePlay, client, user, deliverPlayNotification} =
      await createPurchaseServer();
    googlePlay.setProduct({accountId: user.id});

    await deliverPlayNotification({
      oneTimeProductNotification: {purchaseToken: 'token-1'},
    });

    expect(await listEntitlements(client)).toEqual(['book:active']);
  });

  it('acknowledges a purchase that no user owns without storing it', async () => {
    const {appStore, database, deliverAppStoreNotification} =
      await createPurchaseServer();
    const transaction = await appStore.setTransaction({
      appAccountToken: '7e3fb20b-4cdb-47cc-936d-99d65f608138',
    });

    const response = await deliverAppStoreNotification(
      'ONE_TIME_CHARGE',
      transaction,
    );

    expect(response.status).toBe(200);
    expect(await database.$count(entitlements)).toBe(0);
  });

  it('extends a subscription on renewal', async () => {
    const {googlePlay, client, user, deliverPlayNotification} =
      await createPurchaseServer();
    const receipt = googlePlay.setSubscription({accountId: user.id});
    await postReceipt(client, 'googlePlay', receipt);
    googlePlay.setSubscription({expiryTime: '2027-03-01T00:00:00Z'});

    await deliverPlayNotification({
      subscriptionNotification: {notificationType: 2, purchaseToken: 'token-1'},
    });

    const {body} = await client.get('/home');
    expect(body.entitlements[0].expiresAt).toBe('2027-03-01T00:00:00.000Z');
  });
});

describe('App Store refund', () => {
  const REFUND = {revocationDate: Date.parse('2027-01-02')};

  it('stays revoked when the purchase notification arrives after the refund', async () => {
    const {appStore, client, user, deliverAppStoreNotification} =
      await createPurchaseServer();
    const receipt = await appStore.setTransaction({appAccountToken: user.id});
    await postReceipt(client, 'appStore', receipt);
    const refundedTransaction = await appStore.setTransaction(REFUND);

    await deliverAppStoreNotification('REFUND', refundedTransaction);
    await deliverAppStoreNotification('ONE_TIME_CHARGE', receipt);

    expect(await listEntitlements(client)).toEqual(['book:revoked']);
  });

  it('restores access when the refund is reversed', async () => {
    const {appStore, client, user, deliverAppStoreNotification} =
      await createPurchaseServer();
    const receipt = await appStore.setTransaction({
      ...REFUND,
      appAccountToken: user.id,
    });
    await postReceipt(client, 'appStore', receipt);
    const reinstatedTransaction = await appStore.setTransaction({
      signedDate: Date.parse('2027-01-03'),
    });

    await deliverAppStoreNotification('REFUND_REVERSED', reinstatedTransaction);

    expect(await listEntitlements(client)).toEqual(['book:active']);
  });

  it('applies a refund received during a store outage once the store recovers', async () => {
    const {appStore, client, user, runJobs, deliverAppStoreNotification} =
      await createPurchaseServer();
    const receipt = await appStore.setTransaction({appAccountToken: user.id});
    await postReceipt(client, 'appStore', receipt);
    const refundedTransaction = await appStore.setTransaction(REFUND);
    appStore.failureStatus = 500;
    await deliverAppStoreNotification('REFUND', refundedTransaction);

    appStore.failureStatus = null;
    await runJobs();

    expect(await listEntitlements(client)).toEqual(['book:revoked']);
  });
});

describe('Play refund', () => {
  it.each([
    ['the current order', 'GPA.1..0', 'all_access.monthly:revoked'],
    ['an earlier order', 'GPA.1', 'all_access.monthly:active'],
  ])('of %s (%s) leaves %s', async (_title, orderId, expected) => {
    const {googlePlay, client, user, deliverPlayNotification} =
      await createPurchaseServer();
    const receipt = googlePlay.setSubscription({
      accountId: user.id,
      orderId: 'GPA.1..0',
    });
    await postReceipt(client, 'googlePlay', receipt);

    await deliverPlayNotification({
      voidedPurchaseNotification: {
        purchaseToken: 'token-1',
        orderId,
        productType: 1,
      },
    });

    expect(await listEntitlements(client)).toEqual([expected]);
  });

  it('applies to a receipt that arrives after the revocation', async () => {
    const {googlePlay, client, user, deliverPlayNotification} =
      await createPurchaseServer();
    await deliverPlayNotification({
      subscriptionNotification: {
        notificationType: 12,
        purchaseToken: 'token-1',
      },
    });
    const receipt = googlePlay.setSubscription({
      accountId: user.id,
      state: 'ACTIVE',
    });

    await postReceipt(client, 'googlePlay', receipt);

    expect(await listEntitlements(client)).toEqual([
      'all_access.monthly:revoked',
    ]);
  });

  it('ends with the next paid renewal', async () => {
    const {googlePlay, client, user, deliverPlayNotification} =
      await createPurchaseServer();
    googlePlay.setSubscription({accountId: user.id, orderId: 'GPA.1'});
    await deliverPlayNotification({
      voidedPurchaseNotification: {
        purchaseToken: 'token-1',
        orderId: 'GPA.1',
        productType: 1,
      },
    });
    googlePlay.setSubscription({accountId: user.id, orderId: 'GPA.1..0'});

    await deliverPlayNotification({
      subscriptionNotification: {notificationType: 2, purchaseToken: 'token-1'},
    });

    expect(await listEntitlements(client)).toEqual([
      'all_access.monthly:active',
    ]);
  });

  it('outlives the account that made the purchase', async () => {
    const {
      googlePlay,
      client,
      user,
      signInUser,
      runJobs,
      deliverPlayNotification,
    } = await createPurchaseServer();
    const receipt = googlePlay.setProduct({accountId: user.id});
    await deliverPlayNotification({
      voidedPurchaseNotification: {
        purchaseToken: 'token-1',
        orderId: 'GPA.1',
        productType: 2,
      },
    });
    await client.delete('/me');
    await runJobs();
    const {client: newClient} = await signInUser();

    const {body} = await postReceipt(newClient, 'googlePlay', receipt, {
      transferConfirmed: true,
    });

    expect(body.access.current.hasBook).toBe(false);
  });
});
