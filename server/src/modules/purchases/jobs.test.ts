import {describe, expect, it} from 'vitest';
import {
  createPurchaseServer,
  listEntitlements,
  postReceipt,
} from '../../../test/stores/purchase-server.ts';
import {createTestServer} from '../../../test/support/index.ts';
import {entitlements} from '../entitlements/tables.ts';
import {
  deleteOldNotificationsJob,
  importRefundsJob,
  reconcilePurchasesJob,
  syncPurchaseJob,
} from './jobs.ts';
import {storeNotifications} from './tables.ts';

describe('syncPurchaseJob', () => {
  it('acknowledges a one-time Play purchase', async () => {
    const {googlePlay, client, user, runJobs} = await createPurchaseServer();
    const receipt = googlePlay.setProduct({accountId: user.id});
    await postReceipt(client, 'googlePlay', receipt);

    await runJobs();

    expect(googlePlay.acknowledgedPaths).toEqual([
      'products/book/tokens/token-1',
    ]);
  });

  it('retries a failed acknowledgement on a restarted server', async () => {
    const {googlePlay, client, user, receiptVerifiers, runJobs} =
      await createPurchaseServer();
    const receipt = googlePlay.setSubscription({accountId: user.id});
    googlePlay.isAcknowledgementFailing = true;
    await postReceipt(client, 'googlePlay', receipt);
    await runJobs();
    googlePlay.isAcknowledgementFailing = false;
    const restartedServer = await createTestServer({receiptVerifiers});

    await restartedServer.runJobs();

    expect(googlePlay.acknowledgedPaths).toEqual([
      'subscriptions/all_access/tokens/token-1',
    ]);
  });

  it('acknowledges a purchase once', async () => {
    const {googlePlay, user, deliverPlayNotification} =
      await createPurchaseServer();
    const event = {oneTimeProductNotification: {purchaseToken: 'token-1'}};
    googlePlay.setProduct({accountId: user.id});

    await deliverPlayNotification(event);
    await deliverPlayNotification(event);

    expect(googlePlay.acknowledgedPaths).toHaveLength(1);
  });

  it('does not acknowledge a pending purchase', async () => {
    const {googlePlay, user, deliverPlayNotification} =
      await createPurchaseServer();
    googlePlay.setProduct({accountId: user.id, purchaseState: 'PENDING'});

    await deliverPlayNotification({
      oneTimeProductNotification: {purchaseToken: 'token-1'},
    });

    expect(googlePlay.acknowledgedPaths).toEqual([]);
  });

  it('does not acknowledge a purchase that no user received', async () => {
    const {googlePlay, deliverPlayNotification} = await createPurchaseServer();
    googlePlay.setProduct();

    await deliverPlayNotification({
      oneTimeProductNotification: {purchaseToken: 'token-1'},
    });

    expect(googlePlay.acknowledgedPaths).toEqual([]);
  });

  it('stores nothing for a user whose deletion is queued', async () => {
    const {googlePlay, client, user, database, dependencies} =
      await createPurchaseServer();
    googlePlay.setProduct({accountId: user.id});
    await client.delete('/me');

    await syncPurchaseJob.run(dependencies, {
      store: 'googlePlay',
      storeToken: 'token-1',
      isSubscription: false,
    });

    expect(await database.$count(entitlements)).toBe(0);
  });
});

describe('reconcilePurchasesJob', () => {
  it('revokes an App Store purchase whose refund notification was missed', async () => {
    const {appStore, client, user, dependencies, runJobs} =
      await createPurchaseServer();
    const receipt = await appStore.setTransaction({appAccountToken: user.id});
    await postReceipt(client, 'appStore', receipt);
    await appStore.setTransaction({revocationDate: Date.parse('2027-01-02')});

    await reconcilePurchasesJob.run(dependencies, {});
    await runJobs();

    expect(await listEntitlements(client)).toEqual(['book:revoked']);
  });

  it('revokes a granted Play purchase that is now cancelled', async () => {
    const {googlePlay, client, user, dependencies, runJobs} =
      await createPurchaseServer();
    const receipt = googlePlay.setProduct({accountId: user.id});
    await postReceipt(client, 'googlePlay', receipt);
    await runJobs();
    googlePlay.setProduct({purchaseState: 'CANCELLED'});

    await reconcilePurchasesJob.run(dependencies, {});
    await runJobs();

    expect(await listEntitlements(client)).toEqual(['book:revoked']);
  });

  it('does not delay the job of a later purchase', async () => {
    const {googlePlay, client, user, dependencies, setEntitlement} =
      await createPurchaseServer();
    await setEntitlement({kind: 'pill', pillId: 'love'});
    await reconcilePurchasesJob.run(dependencies, {});

    const receipt = googlePlay.setProduct({accountId: user.id});
    await postReceipt(client, 'googlePlay', receipt);

    expect(await dependencies.jobQueue.fetch('sync-purchase')).toMatchObject([
      {data: {storeToken: 'token-1'}},
    ]);
  });

  it('keeps an entitlement that the store no longer lists', async () => {
    const {client, dependencies, setEntitlement, runJobs} =
      await createPurchaseServer();
    await setEntitlement({kind: 'book'});

    await reconcilePurchasesJob.run(dependencies, {});
    await runJobs();

    expect(await listEntitlements(client)).toEqual(['book:active']);
  });

  it.each([
    ['2027-03-01T23:59:59Z', 1],
    ['2027-03-02T00:00:00Z', 0],
  ])(
    'at %s, enqueues %i jobs for a subscription that expired on 1 January',
    async (time, expectedJobCount) => {
      const {appStore, client, clock, user, dependencies, runJobs} =
        await createPurchaseServer();
      const receipt = await appStore.setTransaction(
        {
          productId: 'all_access.monthly',
          appAccountToken: user.id,
          expiresDate: Date.parse('2027-01-01'),
        },
        {status: 3},
      );
      await postReceipt(client, 'appStore', receipt);
      clock.setTime(time);

      await reconcilePurchasesJob.run(dependencies, {});

      expect(await runJobs()).toBe(expectedJobCount);
    },
  );
});

describe('importRefundsJob', () => {
  it('revokes a Play subscription whose refund notification was missed', async () => {
    const {googlePlay, client, user, dependencies} =
      await createPurchaseServer();
    const receipt = googlePlay.setSubscription({accountId: user.id});
    await postReceipt(client, 'googlePlay', receipt);
    googlePlay.voidedPurchases.push({
      purchaseToken: 'token-1',
      orderId: 'GPA.1',
    });

    await importRefundsJob.run(dependencies, {});

    expect(await listEntitlements(client)).toEqual([
      'all_access.monthly:revoked',
    ]);
  });
});

describe('deleteOldNotificationsJob', () => {
  it.each([
    ['2027-02-03T09:00:00Z', 1],
    ['2027-02-03T09:00:01Z', 0],
  ])(
    'at %s, leaves %i rows from 4 January at 09:00',
    async (time, expectedRowCount) => {
      const {clock, database, dependencies, deliverPlayNotification} =
        await createPurchaseServer();
      await deliverPlayNotification({testNotification: {}});
      clock.setTime(time);

      await deleteOldNotificationsJob.run(dependencies, {});

      expect(await database.$count(storeNotifications)).toBe(expectedRowCount);
    },
  );
});
