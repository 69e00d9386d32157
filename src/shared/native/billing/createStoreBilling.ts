import type {Billing, KeyValueStorage} from '../../services';
import {createAppStoreBilling} from './appStoreBilling';
import {createPlayBilling} from './playBilling';
import NativeAppStoreBilling from './specs/NativeAppStoreBilling';
import NativePlayBilling from './specs/NativePlayBilling';

export function createStoreBilling(storage: KeyValueStorage): Billing {
  if (NativeAppStoreBilling) {
    return createAppStoreBilling(NativeAppStoreBilling, storage);
  }
  if (NativePlayBilling) {
    return createPlayBilling(NativePlayBilling);
  }
  throw new Error(
    'The native build registers neither AppStoreBilling nor PlayBilling.',
  );
}
