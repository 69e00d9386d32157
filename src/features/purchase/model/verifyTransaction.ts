import {HOME_QUERY_KEY, refreshHome} from '../../../entities/home';
import {
  getErrorCode,
  zPurchaseOutcome,
  type Home,
  type PurchaseOutcome,
  type PurchaseVerification,
} from '../../../shared/api';
import type {StoreTransaction} from '../../../shared/services';
import type {PurchaseDependencies} from './types';

export type Verification =
  PurchaseOutcome | {status: 'transferRequired'} | {status: 'invalid'};

function catchRefusal(error: unknown): Verification {
  switch (getErrorCode(error)) {
    case 'transfer_required':
      return {status: 'transferRequired'};
    case 'receipt_invalid':
      return {status: 'invalid'};
    default:
      throw error;
  }
}

/**
 * Sends a receipt to the server and caches the resulting access. Only a `verified` transaction is
 * finished, so the store keeps every other one for a later attempt.
 */
export async function verifyTransaction(
  {api, billing, queryClient}: PurchaseDependencies,
  transaction: StoreTransaction,
  {transferConfirmed} = {transferConfirmed: false},
): Promise<Verification> {
  const body: PurchaseVerification = {
    store: billing.store,
    receipt: transaction.receipt,
    transferConfirmed,
  };
  const verification = await api
    .sendRequest({
      method: 'POST',
      path: '/purchases/verify',
      body,
      schema: zPurchaseOutcome,
    })
    .catch(catchRefusal);

  if (verification.status === 'verified') {
    const {access, entitlements} = verification;
    queryClient.setQueryData<Home>(
      HOME_QUERY_KEY,
      home => home && {...home, access, entitlements},
    );
    void refreshHome(queryClient);
    await billing.finishTransaction(transaction);
  }
  return verification;
}
