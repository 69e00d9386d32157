import {generateKeyPairSync} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {startStores} from '../../../../test/stores/start-stores.ts';

describe('push authentication', () => {
  it.each([
    {iss: 'https://example.com'},
    {aud: 'other-audience'},
    {email: 'other@example.com'},
    {email_verified: false},
    {exp: 1},
  ])('refuses a token with %j', async claims => {
    const {googlePlay, googlePlayVerifier} = await startStores();
    const request = await googlePlay.createNotification(
      {testNotification: {}},
      claims,
    );

    await expect(
      googlePlayVerifier.verifyNotification(request),
    ).rejects.toMatchObject({code: 'unauthorized'});
  });

  it('refuses a token signed with a key outside the key set', async () => {
    const {googlePlay, googlePlayVerifier} = await startStores();
    const {privateKey} = generateKeyPairSync('rsa', {modulusLength: 2048});
    const request = await googlePlay.createNotification(
      {testNotification: {}},
      {},
      privateKey,
    );

    await expect(
      googlePlayVerifier.verifyNotification(request),
    ).rejects.toMatchObject({code: 'unauthorized'});
  });
});

describe('push message', () => {
  it.each([
    {
      title: 'a renewal',
      event: {
        subscriptionNotification: {
          notificationType: 2,
          purchaseToken: 'token-1',
        },
      },
      expected: {
        reference: {storeToken: 'token-1', isSubscription: true},
        refund: null,
      },
    },
    {
      title: 'a revoked subscription',
      event: {
        subscriptionNotification: {
          notificationType: 12,
          purchaseToken: 'token-1',
        },
      },
      expected: {refund: {storeToken: 'token-1', transactionId: null}},
    },
    {
      title: 'a one-time purchase',
      event: {
        oneTimeProductNotification: {
          notificationType: 1,
          purchaseToken: 'token-1',
        },
      },
      expected: {
        reference: {storeToken: 'token-1', isSubscription: false},
        refund: null,
      },
    },
    {
      title: 'a voided subscription order',
      event: {
        voidedPurchaseNotification: {
          purchaseToken: 'token-1',
          orderId: 'GPA.1',
          productType: 1,
        },
      },
      expected: {
        reference: {isSubscription: true},
        refund: {storeToken: 'token-1', transactionId: 'GPA.1'},
      },
    },
    {
      title: 'a test notification',
      event: {testNotification: {}},
      expected: {reference: null, refund: null},
    },
    {
      title: "another package's notification as referring to no purchase",
      event: {
        packageName: 'com.example.other',
        subscriptionNotification: {
          notificationType: 12,
          purchaseToken: 'token-1',
        },
      },
      expected: {reference: null, refund: null},
    },
  ])('decodes $title', async ({event, expected}) => {
    const {googlePlay, googlePlayVerifier} = await startStores();
    const request = await googlePlay.createNotification(event);

    expect(await googlePlayVerifier.verifyNotification(request)).toMatchObject(
      expected,
    );
  });

  it('refuses data that is not JSON', async () => {
    const {googlePlay, googlePlayVerifier} = await startStores();
    const request = await googlePlay.createNotification({});
    request.body.message.data = btoa('not JSON');

    await expect(
      googlePlayVerifier.verifyNotification(request),
    ).rejects.toMatchObject({code: 'invalid_request'});
  });
});
