import {getErrorCode} from '../../../shared/api';
import {i18n} from '../../../shared/config';
import {BillingError} from '../../../shared/services';

export function describePurchaseError(error: unknown): string {
  const code = error instanceof BillingError ? error.code : 'network_error';
  return i18n.t(`paywall.purchaseErrors.${code}`);
}

export function describeTransferError(error: unknown): string {
  return i18n.t(
    getErrorCode(error) === 'rate_limited'
      ? 'paywall.transfer.rateLimited'
      : 'paywall.restore.failed',
  );
}
