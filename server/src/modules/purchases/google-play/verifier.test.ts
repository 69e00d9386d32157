import {describe, expect, it} from 'vitest';
import {startStores} from '../../../../test/stores/start-stores.ts';

describe('GooglePlayVerifier.verifyReceipt', () => {
  it('normalises a subscription', async () => {
    const {googlePlay, googlePlayVerifier} = await startStores();
    const receipt = googlePlay.setSubscription(
      {
        basePlanId: 'yearly',
        expiryTime: '2028-01-01T00:00:00.123456789Z',
        accountId: 'user-1',
      },
      {linkedPurchaseToken: 'token-0'},
    );

    expect(await googlePlayVerifier.verifyReceipt(receipt)).toEqual({
      store: 'googlePlay',
      environment: 'production',
      storeToken: 'token-1',
      transactionId: 'GPA.1',
      product: {
        productId: 'all_access.yearly',
        kind: 'allAccess',
        pillId: null,
      },
      state: 'active',
      expiresAt: new Date('2028-01-01T00:00:00.123Z'),
      accountToken: 'user-1',
      previousStoreToken: 'token-0',
      needsAcknowledgement: true,
      observedAt: new Date('2027-01-04T09:00:00Z'),
    });
  });

  it.each([
    ['CANCELED', 'active'],
    ['IN_GRACE_PERIOD', 'grace'],
    ['ON_HOLD', 'expired'],
    ['PAUSED', 'expired'],
    ['EXPIRED', 'expired'],
    ['PENDING', 'pending'],
    ['PENDING_PURCHASE_CANCELED', 'voided'],
  ])('maps subscriptionState %s to %s', async (state, expectedState) => {
    const {googlePlay, googlePlayVerifier} = await startStores();
    const receipt = googlePlay.setSubscription({state});

    expect(await googlePlayVerifier.verifyReceipt(receipt)).toMatchObject({
      state: expectedState,
    });
  });

  it.each([
    ['PURCHASED', 'active'],
    ['PENDING', 'pending'],
    ['CANCELLED', 'voided'],
  ])('maps purchaseState %s to %s', async (purchaseState, expectedState) => {
    const {googlePlay, googlePlayVerifier} = await startStores();
    const receipt = googlePlay.setProduct({purchaseState});

    expect(await googlePlayVerifier.verifyReceipt(receipt)).toMatchObject({
      state: expectedState,
    });
  });

  it('marks a test product purchase as sandbox', async () => {
    const {googlePlay, googlePlayVerifier} = await startStores();
    const receipt = googlePlay.setProduct(
      {},
      {testPurchaseContext: {fopType: 'TEST'}},
    );

    expect(await googlePlayVerifier.verifyReceipt(receipt)).toMatchObject({
      environment: 'sandbox',
    });
  });

  it('marks a test subscription as sandbox', async () => {
    const {googlePlay, googlePlayVerifier} = await startStores();
    const receipt = googlePlay.setSubscription({}, {testPurchase: {}});

    expect(await googlePlayVerifier.verifyReceipt(receipt)).toMatchObject({
      environment: 'sandbox',
    });
  });

  it('attributes a Play Store resubscription to the expired subscription', async () => {
    const {googlePlay, googlePlayVerifier} = await startStores();
    const outOfAppPurchaseContext = {
      expiredPurchaseToken: 'token-0',
      expiredExternalAccountIdentifiers: {
        obfuscatedExternalAccountId: 'user-1',
      },
    };
    const receipt = googlePlay.setSubscription({}, {outOfAppPurchaseContext});

    expect(await googlePlayVerifier.verifyReceipt(receipt)).toMatchObject({
      accountToken: 'user-1',
      previousStoreToken: 'token-0',
    });
  });

  it("takes the product from Play's response, not from the receipt", async () => {
    const {googlePlay, googlePlayVerifier} = await startStores();
    googlePlay.setProduct({productId: 'pill.love'});

    const {product} = await googlePlayVerifier.verifyReceipt(
      '{"productId":"book","purchaseToken":"token-1"}',
    );

    expect(product.productId).toBe('pill.love');
  });

  it('refuses a product outside the catalog', async () => {
    const {googlePlay, googlePlayVerifier} = await startStores();
    const receipt = googlePlay.setProduct({productId: 'pill.health'});

    await expect(
      googlePlayVerifier.verifyReceipt(receipt),
    ).rejects.toMatchObject({code: 'receipt_invalid'});
  });

  it('refuses a base plan outside the catalog', async () => {
    const {googlePlay, googlePlayVerifier} = await startStores();
    const receipt = googlePlay.setSubscription({basePlanId: 'weekly'});

    await expect(
      googlePlayVerifier.verifyReceipt(receipt),
    ).rejects.toMatchObject({code: 'receipt_invalid'});
  });

  it.each([
    'unknown',
    '',
    '..',
    'token-1?alias',
    'token-1#alias',
    'alias/../token-1',
  ])('refuses purchaseToken "%s"', async purchaseToken => {
    const {googlePlay, googlePlayVerifier} = await startStores();
    googlePlay.setProduct({purchaseToken: 'token-1'});
    const receipt = JSON.stringify({productId: 'book', purchaseToken});

    await expect(
      googlePlayVerifier.verifyReceipt(receipt),
    ).rejects.toMatchObject({code: 'receipt_invalid'});
  });

  it.each([403, 429, 500] as const)(
    'reports HTTP %i as an outage',
    async status => {
      const {googlePlay, googlePlayVerifier} = await startStores();
      const receipt = googlePlay.setProduct();
      googlePlay.failureStatus = status;

      await expect(
        googlePlayVerifier.verifyReceipt(receipt),
      ).rejects.toMatchObject({code: 'service_unavailable'});
    },
  );

  it('reuses an unexpired access token', async () => {
    const {googlePlay, googlePlayVerifier} = await startStores();
    const receipt = googlePlay.setProduct();

    await googlePlayVerifier.verifyReceipt(receipt);
    await googlePlayVerifier.verifyReceipt(receipt);

    expect(googlePlay.tokenRequestCount).toBe(1);
  });

  it('replaces an access token a minute before it expires', async () => {
    let currentTime = '2027-01-04T09:00:00Z';
    const {googlePlay, googlePlayVerifier} = await startStores({
      getCurrentTime: () => new Date(currentTime),
    });
    const receipt = googlePlay.setProduct();
    await googlePlayVerifier.verifyReceipt(receipt);
    currentTime = '2027-01-04T09:59:00Z';

    await googlePlayVerifier.verifyReceipt(receipt);

    expect(googlePlay.tokenRequestCount).toBe(2);
  });
});

describe('GooglePlayVerifier.listRefunds', () => {
  it('reads every page', async () => {
    const {googlePlay, googlePlayVerifier} = await startStores();
    googlePlay.voidedPurchases.push(
      {purchaseToken: 'token-1', orderId: 'GPA.1'},
      {purchaseToken: 'token-2', orderId: 'GPA.2'},
    );

    expect(await googlePlayVerifier.listRefunds()).toEqual([
      {storeToken: 'token-1', transactionId: 'GPA.1'},
      {storeToken: 'token-2', transactionId: 'GPA.2'},
    ]);
  });

  it('returns an empty list when Play omits voidedPurchases', async () => {
    const {googlePlayVerifier} = await startStores();

    expect(await googlePlayVerifier.listRefunds()).toEqual([]);
  });
});
