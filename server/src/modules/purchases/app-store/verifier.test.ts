import {describe, expect, it} from 'vitest';
import {createCertificateChain} from '../../../../test/stores/certificate-chain.ts';
import {startStores} from '../../../../test/stores/start-stores.ts';

const MONTHLY_PLAN = {
  productId: 'all_access.monthly',
  expiresDate: Date.parse('2027-02-01T00:00:00Z'),
};

describe('AppStoreVerifier.verifyReceipt', () => {
  it('normalises a one-time purchase', async () => {
    const {appStore, appStoreVerifier} = await startStores();
    const receipt = await appStore.setTransaction({
      productId: 'pill.career',
      appAccountToken: '7E3FB20B-4CDB-47CC-936D-99D65F608138',
    });

    expect(await appStoreVerifier.verifyReceipt(receipt)).toEqual({
      store: 'appStore',
      environment: 'production',
      storeToken: '1000',
      transactionId: '1000',
      product: {productId: 'pill.career', kind: 'pill', pillId: 'career'},
      state: 'active',
      expiresAt: null,
      accountToken: '7e3fb20b-4cdb-47cc-936d-99d65f608138',
      previousStoreToken: null,
      needsAcknowledgement: false,
      observedAt: new Date('2027-01-01T00:00:00Z'),
    });
  });

  it('reads a sandbox purchase from the sandbox origin', async () => {
    const {appStore, appStoreVerifier} = await startStores();
    const receipt = await appStore.setTransaction({environment: 'Sandbox'});

    expect(await appStoreVerifier.verifyReceipt(receipt)).toMatchObject({
      environment: 'sandbox',
      state: 'active',
    });
  });

  it('reports a receipt signed before its refund as revoked', async () => {
    const {appStore, appStoreVerifier} = await startStores();
    const receipt = await appStore.setTransaction();
    await appStore.setTransaction({revocationDate: Date.parse('2027-01-02')});

    expect(await appStoreVerifier.verifyReceipt(receipt)).toMatchObject({
      state: 'revoked',
    });
  });

  it('reports a product bought again after a refund as active', async () => {
    const {appStore, appStoreVerifier} = await startStores();
    const receipt = await appStore.setTransaction({
      revocationDate: Date.parse('2027-01-02'),
    });
    await appStore.setTransaction({
      transactionId: '1001',
      purchaseDate: Date.parse('2027-01-03'),
    });

    expect(await appStoreVerifier.verifyReceipt(receipt)).toMatchObject({
      transactionId: '1001',
      state: 'active',
    });
  });

  it("ignores the customer's other purchases", async () => {
    const {appStore, appStoreVerifier} = await startStores();
    await appStore.setTransaction({
      transactionId: '2000',
      originalTransactionId: '2000',
      productId: 'pill.love',
      purchaseDate: Date.parse('2027-01-03'),
    });
    const receipt = await appStore.setTransaction({productId: 'book'});

    expect(await appStoreVerifier.verifyReceipt(receipt)).toMatchObject({
      product: {productId: 'book'},
    });
  });

  it.each([
    [1, 'active'],
    [2, 'expired'],
    [3, 'expired'],
    [5, 'revoked'],
  ])('maps subscription status %i to %s', async (status, state) => {
    const {appStore, appStoreVerifier} = await startStores();
    const receipt = await appStore.setTransaction(MONTHLY_PLAN, {status});

    expect(await appStoreVerifier.verifyReceipt(receipt)).toMatchObject({
      state,
      expiresAt: new Date('2027-02-01T00:00:00Z'),
    });
  });

  it('extends expiresAt to the end of the grace period', async () => {
    const {appStore, appStoreVerifier} = await startStores();
    const receipt = await appStore.setTransaction(MONTHLY_PLAN, {
      status: 4,
      gracePeriodExpiresDate: Date.parse('2027-02-17T00:00:00Z'),
    });

    expect(await appStoreVerifier.verifyReceipt(receipt)).toMatchObject({
      state: 'grace',
      expiresAt: new Date('2027-02-17T00:00:00Z'),
    });
  });

  it.each([
    {bundleId: 'com.example.other'},
    {productId: 'pill.health'},
    {environment: 'Xcode'},
    {environment: 'LocalTesting'},
  ])('refuses a receipt with %j', async overrides => {
    const {appStore, appStoreVerifier} = await startStores();
    const receipt = await appStore.setTransaction(overrides);

    await expect(appStoreVerifier.verifyReceipt(receipt)).rejects.toMatchObject(
      {code: 'receipt_invalid'},
    );
  });

  it('refuses a receipt signed under another root', async () => {
    const {appStore, appStoreVerifier} = await startStores();
    await appStore.setTransaction();
    const receipt = await appStore.signTransaction(
      {},
      await createCertificateChain(),
    );

    await expect(appStoreVerifier.verifyReceipt(receipt)).rejects.toMatchObject(
      {code: 'receipt_invalid'},
    );
  });

  it.each([401, 429, 500] as const)(
    'reports HTTP %i as an outage',
    async status => {
      const {appStore, appStoreVerifier} = await startStores();
      const receipt = await appStore.setTransaction();
      appStore.failureStatus = status;

      await expect(
        appStoreVerifier.verifyReceipt(receipt),
      ).rejects.toMatchObject({code: 'service_unavailable'});
    },
  );

  it('reports a signed transaction that the API does not list yet as an outage', async () => {
    const {appStore, appStoreVerifier} = await startStores();
    const receipt = await appStore.signTransaction();

    await expect(appStoreVerifier.verifyReceipt(receipt)).rejects.toMatchObject(
      {code: 'service_unavailable'},
    );
  });

  it('reports a resubscription that the API does not list yet as an outage', async () => {
    const {appStore, appStoreVerifier} = await startStores();
    await appStore.setTransaction(MONTHLY_PLAN, {status: 2});
    const receipt = await appStore.signTransaction({
      ...MONTHLY_PLAN,
      transactionId: '1001',
      purchaseDate: Date.parse('2027-03-01'),
    });

    await expect(appStoreVerifier.verifyReceipt(receipt)).rejects.toMatchObject(
      {code: 'service_unavailable'},
    );
  });
});

describe('AppStoreVerifier.verifyNotification', () => {
  it('returns a reference to the nested transaction', async () => {
    const {appStore, appStoreVerifier} = await startStores();
    const signedTransactionInfo = await appStore.signTransaction(MONTHLY_PLAN);
    const request = await appStore.createNotification('DID_RENEW', {
      signedTransactionInfo,
    });

    const {reference} = await appStoreVerifier.verifyNotification(request);

    expect(reference).toEqual({
      store: 'appStore',
      storeToken: '1000',
      isSubscription: true,
      environment: 'production',
    });
  });

  it('accepts an unknown type without data', async () => {
    const {appStore, appStoreVerifier} = await startStores();
    const request = await appStore.createNotification('FUTURE_TYPE');

    expect(await appStoreVerifier.verifyNotification(request)).toMatchObject({
      reference: null,
    });
  });

  it('accepts a sandbox notification without appAppleId', async () => {
    const {appStore, appStoreVerifier} = await startStores();
    const request = await appStore.createNotification('TEST', {
      environment: 'Sandbox',
      appAppleId: undefined,
    });

    expect(await appStoreVerifier.verifyNotification(request)).toMatchObject({
      store: 'appStore',
    });
  });

  it.each([{bundleId: 'com.example.other'}, {appAppleId: 42}])(
    'refuses a notification with %j',
    async data => {
      const {appStore, appStoreVerifier} = await startStores();
      const request = await appStore.createNotification('TEST', data);

      await expect(
        appStoreVerifier.verifyNotification(request),
      ).rejects.toMatchObject({code: 'unauthorized'});
    },
  );

  it('refuses a notification signed under another root', async () => {
    const {appStore, appStoreVerifier} = await startStores();
    const request = await appStore.createNotification(
      'TEST',
      {},
      await createCertificateChain(),
    );

    await expect(
      appStoreVerifier.verifyNotification(request),
    ).rejects.toMatchObject({code: 'unauthorized'});
  });

  it('refuses a nested transaction signed under another root', async () => {
    const {appStore, appStoreVerifier} = await startStores();
    const signedTransactionInfo = await appStore.signTransaction(
      {},
      await createCertificateChain(),
    );
    const request = await appStore.createNotification('REFUND', {
      signedTransactionInfo,
    });

    await expect(
      appStoreVerifier.verifyNotification(request),
    ).rejects.toMatchObject({code: 'unauthorized'});
  });
});
