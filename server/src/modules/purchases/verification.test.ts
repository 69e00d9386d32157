import {describe, expect, it} from 'vitest';
import {
  createPurchaseServer,
  listEntitlements,
  postReceipt,
} from '../../../test/stores/purchase-server.ts';

describe('POST /purchases/verify', () => {
  it('unlocks only the purchased pill', async () => {
    const {appStore, client, user} = await createPurchaseServer();
    const receipt = await appStore.setTransaction({
      productId: 'pill.career',
      appAccountToken: user.id,
    });

    const {body} = await postReceipt(client, 'appStore', receipt);

    expect(body).toMatchObject({
      status: 'verified',
      entitlements: [{kind: 'pill', pillId: 'career', state: 'active'}],
      access: {current: {unlockedPillIds: ['career'], hasBook: false}},
    });
  });

  it('unlocks nothing for a receipt from before a refund', async () => {
    const {appStore, client, user} = await createPurchaseServer();
    const receipt = await appStore.setTransaction({appAccountToken: user.id});
    await appStore.setTransaction({
      appAccountToken: user.id,
      revocationDate: Date.parse('2027-01-02'),
    });

    await postReceipt(client, 'appStore', receipt);

    expect(await listEntitlements(client)).toEqual(['book:revoked']);
  });

  it('ignores a store response signed before the stored refund', async () => {
    const {appStore, client, user} = await createPurchaseServer();
    const refundDate = Date.parse('2027-01-02');
    const refundedReceipt = await appStore.setTransaction({
      appAccountToken: user.id,
      revocationDate: refundDate,
      signedDate: refundDate,
    });
    await postReceipt(client, 'appStore', refundedReceipt);
    const receipt = await appStore.setTransaction({
      appAccountToken: user.id,
      signedDate: refundDate - 1,
    });

    await postReceipt(client, 'appStore', receipt);

    expect(await listEntitlements(client)).toEqual(['book:revoked']);
  });

  it('returns 503 during a store outage and accepts the retry', async () => {
    const {googlePlay, client, user} = await createPurchaseServer();
    const receipt = googlePlay.setProduct({accountId: user.id});

    googlePlay.failureStatus = 500;
    const response = await postReceipt(client, 'googlePlay', receipt);
    googlePlay.failureStatus = null;
    await postReceipt(client, 'googlePlay', receipt);

    expect(response.status).toBe(503);
    expect(await listEntitlements(client)).toEqual(['book:active']);
  });

  it('creates one entitlement from twenty parallel deliveries', async () => {
    const {googlePlay, client, user} = await createPurchaseServer();
    const receipt = googlePlay.setProduct({accountId: user.id});

    const responses = await Promise.all(
      Array.from({length: 20}, () =>
        postReceipt(client, 'googlePlay', receipt),
      ),
    );

    expect(responses.map(({status}) => status)).toEqual(Array(20).fill(200));
    expect(await listEntitlements(client)).toEqual(['book:active']);
  });

  it('lets the app finish an expired transaction without granting access', async () => {
    const {appStore, client, user} = await createPurchaseServer();
    const receipt = await appStore.setTransaction(
      {
        productId: 'all_access.monthly',
        appAccountToken: user.id,
        expiresDate: Date.parse('2027-01-02'),
      },
      {status: 2},
    );

    const {body} = await postReceipt(client, 'appStore', receipt);

    expect(body).toMatchObject({
      status: 'verified',
      access: {current: {isPaid: false}},
    });
  });

  it('reactivates an expired subscription on repurchase', async () => {
    const {appStore, client, user} = await createPurchaseServer();
    const plan = {productId: 'all_access.monthly', appAccountToken: user.id};
    const expiredReceipt = await appStore.setTransaction(
      {...plan, expiresDate: Date.parse('2027-01-02')},
      {status: 2},
    );
    await postReceipt(client, 'appStore', expiredReceipt);
    const receipt = await appStore.setTransaction({
      ...plan,
      transactionId: '1001',
      expiresDate: Date.parse('2027-02-04'),
    });

    const {body} = await postReceipt(client, 'appStore', receipt);

    expect(body.access.current.hasAllAccess).toBe(true);
  });

  it.each([
    ['2027-01-31T23:59:59Z', true],
    ['2027-02-01T00:00:00Z', false],
  ])(
    'at %s, gives a cancelled plan that ends on 1 February hasAllAccess %s',
    async (time, expected) => {
      const {googlePlay, client, clock, user} = await createPurchaseServer();
      const receipt = googlePlay.setSubscription({
        accountId: user.id,
        state: 'CANCELED',
        expiryTime: '2027-02-01T00:00:00Z',
      });
      clock.setTime(time);

      const {body} = await postReceipt(client, 'googlePlay', receipt);

      expect(body.access.current.hasAllAccess).toBe(expected);
    },
  );
});

describe('pending payment', () => {
  it('returns pending and no entitlement', async () => {
    const {googlePlay, client, user} = await createPurchaseServer();
    const receipt = googlePlay.setProduct({
      accountId: user.id,
      purchaseState: 'PENDING',
    });

    const {body} = await postReceipt(client, 'googlePlay', receipt);

    expect(body).toMatchObject({status: 'pending', entitlements: []});
  });

  it('leaves no entitlement after a decline', async () => {
    const {googlePlay, client, user} = await createPurchaseServer();
    const receipt = googlePlay.setProduct({
      accountId: user.id,
      purchaseState: 'PENDING',
    });
    await postReceipt(client, 'googlePlay', receipt);
    googlePlay.setProduct({accountId: user.id, purchaseState: 'CANCELLED'});

    const {body} = await postReceipt(client, 'googlePlay', receipt);

    expect(body).toMatchObject({status: 'verified', entitlements: []});
  });
});

describe('plan change', () => {
  it('updates the one App Store entitlement', async () => {
    const {appStore, client, user} = await createPurchaseServer();
    const monthlyReceipt = await appStore.setTransaction({
      productId: 'all_access.monthly',
      appAccountToken: user.id,
      expiresDate: Date.parse('2027-02-01'),
    });
    await postReceipt(client, 'appStore', monthlyReceipt);
    const yearlyReceipt = await appStore.setTransaction({
      transactionId: '1001',
      productId: 'all_access.yearly',
      appAccountToken: user.id,
      expiresDate: Date.parse('2028-01-04'),
    });

    await postReceipt(client, 'appStore', yearlyReceipt);

    expect(await listEntitlements(client)).toEqual([
      'all_access.yearly:active',
    ]);
  });

  it.each([
    ['monthly', 'yearly'],
    ['yearly', 'monthly'],
  ] as const)(
    'leaves one active Play subscription when the %s receipt precedes the %s one',
    async (firstPlan, secondPlan) => {
      const {googlePlay, client, user} = await createPurchaseServer();
      const receipts = {
        monthly: googlePlay.setSubscription({accountId: user.id}),
        yearly: googlePlay.setSubscription(
          {accountId: user.id, purchaseToken: 'token-2', basePlanId: 'yearly'},
          {linkedPurchaseToken: 'token-1'},
        ),
      };

      await postReceipt(client, 'googlePlay', receipts[firstPlan]);
      await postReceipt(client, 'googlePlay', receipts[secondPlan]);

      expect(await listEntitlements(client)).toEqual([
        'all_access.monthly:expired',
        'all_access.yearly:active',
      ]);
    },
  );

  it('keeps the old Play plan while its replacement is pending', async () => {
    const {googlePlay, client, user} = await createPurchaseServer();
    const monthlyReceipt = googlePlay.setSubscription({accountId: user.id});
    await postReceipt(client, 'googlePlay', monthlyReceipt);
    const yearlyReceipt = googlePlay.setSubscription(
      {purchaseToken: 'token-2', basePlanId: 'yearly', state: 'PENDING'},
      {linkedPurchaseToken: 'token-1'},
    );

    await postReceipt(client, 'googlePlay', yearlyReceipt);

    expect(await listEntitlements(client)).toEqual([
      'all_access.monthly:active',
    ]);
  });
});
