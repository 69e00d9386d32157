import {describe, expect, it} from 'vitest';
import {
  createRefundRouter,
  fakeReceiptVerifiers,
} from '../../dev/fake-receipt-verifier.ts';
import {createSignedInUser} from '../support/index.ts';
import {startServerProcess} from '../support/server-process.ts';
import {shouldTestSpeech} from '../support/speech-programs.ts';
import {
  createPurchaseServer,
  listEntitlements,
  postReceipt,
} from './purchase-server.ts';

function createFakeReceipt(accountToken: string, productId = 'book') {
  return JSON.stringify({
    fakeTransactionId: 'fake-1',
    productId,
    accountToken,
    purchasedAt: '2027-01-04T09:00:00Z',
  });
}

describe.each(['appStore', 'googlePlay'] as const)(
  'production verification for %s',
  store => {
    it('refuses a fake receipt when the store has credentials', async () => {
      const {client, user} = await createPurchaseServer();

      const {body} = await postReceipt(
        client,
        store,
        createFakeReceipt(user.id),
      );

      expect(body.code).toBe('receipt_invalid');
    });

    it('refuses a fake receipt when the store has no credentials', async () => {
      const {client, user} = await createSignedInUser({receiptVerifiers: {}});

      const {body} = await postReceipt(
        client,
        store,
        createFakeReceipt(user.id),
      );

      expect(body.code).toBe('receipt_invalid');
    });
  },
);

describe.runIf(shouldTestSpeech)('the production entry', () => {
  it('refuses a fake receipt', async () => {
    const {token, user} = await createSignedInUser();
    const {origin} = await startServerProcess();

    const response = await fetch(`${origin}/purchases/verify`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({
        store: 'appStore',
        receipt: createFakeReceipt(user.id),
        transferConfirmed: false,
      }),
    });

    expect(await response.json()).toMatchObject({code: 'receipt_invalid'});
  });
});

describe('fakeReceiptVerifiers', () => {
  const OPTIONS = {receiptVerifiers: fakeReceiptVerifiers};

  it.each([
    ['book', null],
    ['all_access.monthly', '2027-02-04T09:00:00.000Z'],
    ['all_access.yearly', '2028-01-04T09:00:00.000Z'],
  ])('grants %s with expiresAt %s', async (productId, expiresAt) => {
    const {client, user} = await createSignedInUser(OPTIONS);
    const receipt = createFakeReceipt(user.id, productId);

    const {body} = await postReceipt(client, 'appStore', receipt);

    expect(body.entitlements).toMatchObject([
      {productId, expiresAt, state: 'active'},
    ]);
  });

  it('revokes a purchase through the refund route', async () => {
    const {client, user, dependencies} = await createSignedInUser(OPTIONS);
    await postReceipt(client, 'appStore', createFakeReceipt(user.id));

    await createRefundRouter(dependencies).request('/dev/refunds/fake-1', {
      method: 'PUT',
    });

    expect(await listEntitlements(client)).toEqual(['book:revoked']);
  });

  it('unlocks nothing for a receipt sent after its refund', async () => {
    const {client, user, dependencies} = await createSignedInUser(OPTIONS);
    await createRefundRouter(dependencies).request('/dev/refunds/fake-1', {
      method: 'PUT',
    });

    await postReceipt(client, 'googlePlay', createFakeReceipt(user.id));

    expect(await listEntitlements(client)).toEqual(['book:revoked']);
  });
});
