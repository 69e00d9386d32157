import {describe, expect, it} from 'vitest';
import {
  createPurchaseServer,
  listEntitlements,
  postReceipt,
} from '../../../test/stores/purchase-server.ts';
import {submitQuiz} from '../../../test/support/index.ts';
import {findTablesContaining} from '../../../test/support/table-search.ts';

const CONFIRMED = {transferConfirmed: true};

describe('purchase ownership', () => {
  it('gives exactly one of two accounts access to a shared purchase', async () => {
    const {googlePlay, client, user, signInUser} = await createPurchaseServer();
    const {client: otherClient} = await signInUser();
    const receipt = googlePlay.setProduct({accountId: user.id});

    await Promise.all([
      postReceipt(otherClient, 'googlePlay', receipt),
      postReceipt(client, 'googlePlay', receipt),
    ]);

    expect(await listEntitlements(client)).toEqual(['book:active']);
    expect(await listEntitlements(otherClient)).toEqual([]);
  });

  it.each(['7e3fb20b-4cdb-47cc-936d-99d65f608138', 'not-a-uuid', undefined])(
    'returns transfer_required for account token %s',
    async obfuscatedExternalAccountId => {
      const {googlePlay, client} = await createPurchaseServer();
      const receipt = googlePlay.setProduct({}, {obfuscatedExternalAccountId});

      const response = await postReceipt(client, 'googlePlay', receipt);

      expect(response).toMatchObject({
        status: 409,
        body: {code: 'transfer_required'},
      });
    },
  );

  it('moves the entitlement when the transfer is confirmed', async () => {
    const {googlePlay, client, user, signInUser} = await createPurchaseServer();
    const {client: otherClient} = await signInUser();
    const receipt = googlePlay.setProduct({accountId: user.id});
    await postReceipt(client, 'googlePlay', receipt);

    await postReceipt(otherClient, 'googlePlay', receipt, CONFIRMED);

    expect(await listEntitlements(client)).toEqual(['book:revoked']);
    expect(await listEntitlements(otherClient)).toEqual(['book:active']);
  });

  it("accepts the previous owner's answers for a paid set", async () => {
    const {googlePlay, client, user, signInUser} = await createPurchaseServer();
    const {client: otherClient} = await signInUser();
    const receipt = googlePlay.setProduct({
      productId: 'pill.love',
      accountId: user.id,
    });
    await postReceipt(client, 'googlePlay', receipt);
    await postReceipt(otherClient, 'googlePlay', receipt, CONFIRMED);

    const response = await submitQuiz(client, {pillId: 'love', setIndex: 2});

    expect(response.status).toBe(200);
  });

  it('does not return a transferred purchase to the user in its account token', async () => {
    const {googlePlay, client, user, signInUser} = await createPurchaseServer();
    const {client: otherClient} = await signInUser();
    const receipt = googlePlay.setProduct({accountId: user.id});
    await postReceipt(otherClient, 'googlePlay', receipt, CONFIRMED);

    const response = await postReceipt(client, 'googlePlay', receipt);

    expect(response.status).toBe(409);
  });

  it("gives a plan change to the transferred subscription's owner", async () => {
    const {googlePlay, client, signInUser} = await createPurchaseServer();
    const {user: purchaser} = await signInUser();
    const monthlyReceipt = googlePlay.setSubscription({
      accountId: purchaser.id,
    });
    await postReceipt(client, 'googlePlay', monthlyReceipt, CONFIRMED);
    const yearlyReceipt = googlePlay.setSubscription(
      {accountId: purchaser.id, purchaseToken: 'token-2', basePlanId: 'yearly'},
      {linkedPurchaseToken: 'token-1'},
    );

    await postReceipt(client, 'googlePlay', yearlyReceipt);

    expect(await listEntitlements(client)).toContain(
      'all_access.yearly:active',
    );
  });

  it("updates Apple's appAccountToken after a transfer", async () => {
    const {appStore, client, user, signInUser, runJobs} =
      await createPurchaseServer();
    const {user: purchaser} = await signInUser();
    const receipt = await appStore.setTransaction({
      appAccountToken: purchaser.id,
    });

    await postReceipt(client, 'appStore', receipt, CONFIRMED);
    await runJobs();

    expect(appStore.getAppAccountToken('1000')).toBe(user.id);
  });

  it("asks for no transfer of another account's expired subscription", async () => {
    const {googlePlay, client, signInUser} = await createPurchaseServer();
    const {user: purchaser} = await signInUser();
    const receipt = googlePlay.setSubscription({
      accountId: purchaser.id,
      state: 'EXPIRED',
    });

    const {body} = await postReceipt(client, 'googlePlay', receipt);

    expect(body).toMatchObject({status: 'verified', entitlements: []});
  });

  it('allows three of five parallel transfers of one purchase', async () => {
    const {googlePlay, user, signInUser} = await createPurchaseServer();
    const receipt = googlePlay.setProduct({accountId: user.id});
    const otherUsers = await Promise.all(
      Array.from({length: 5}, () => signInUser()),
    );

    const responses = await Promise.all(
      otherUsers.map(({client}) =>
        postReceipt(client, 'googlePlay', receipt, CONFIRMED),
      ),
    );

    expect(responses.map(({status}) => status).sort()).toEqual([
      200, 200, 200, 429, 429,
    ]);
  });

  it("does not count the owner's own restores as transfers", async () => {
    const {googlePlay, client, user} = await createPurchaseServer();
    const receipt = googlePlay.setProduct({accountId: user.id});

    const responses = await Promise.all(
      Array.from({length: 4}, () =>
        postReceipt(client, 'googlePlay', receipt, CONFIRMED),
      ),
    );

    expect(responses.map(({status}) => status)).toEqual([200, 200, 200, 200]);
  });
});

describe('after account deletion', () => {
  it.each([
    [false, []],
    [true, ['book:active']],
  ])(
    'with transferConfirmed %s, the re-created account holds %j',
    async (transferConfirmed, expected) => {
      const {appStore, client, user, signInUser, runJobs} =
        await createPurchaseServer();
      const receipt = await appStore.setTransaction({appAccountToken: user.id});
      await postReceipt(client, 'appStore', receipt);
      await client.delete('/me');
      await runJobs();
      const {client: newClient} = await signInUser({email: user.email});

      await postReceipt(newClient, 'appStore', receipt, {transferConfirmed});

      expect(await listEntitlements(newClient)).toEqual(expected);
    },
  );

  it("leaves the user's id and address in no table, despite a later notification", async () => {
    const {
      googlePlay,
      client,
      user,
      database,
      runJobs,
      deliverPlayNotification,
    } = await createPurchaseServer();
    const receipt = googlePlay.setSubscription({accountId: user.id});
    const unlinkedReceipt = googlePlay.setProduct({purchaseToken: 'token-2'});
    await postReceipt(client, 'googlePlay', receipt);
    await postReceipt(client, 'googlePlay', unlinkedReceipt, CONFIRMED);
    await client.delete('/me');
    await runJobs();

    await deliverPlayNotification({
      subscriptionNotification: {notificationType: 2, purchaseToken: 'token-1'},
    });

    expect(await findTablesContaining(database, [user.id, user.email])).toEqual(
      [],
    );
  });
});
