import {onlineManager} from '@tanstack/react-query';

import {BillingError} from '../../../shared/services';

/** A store can answer from its cache while offline, but the server cannot verify a receipt then. */
export function assertOnline(): void {
  if (!onlineManager.isOnline()) {
    throw new BillingError('network_error', 'The device is offline.');
  }
}
