import {BillingError, type BillingErrorCode} from '../../services';

/** The `code` that a native module passed when it rejected its promise. */
export function getNativeErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error
    ? String(error.code)
    : 'unknown';
}

/** A native code that `errorCodes` does not list becomes "failed". */
export function toBillingError(
  error: unknown,
  errorCodes: Partial<Record<string, BillingErrorCode>>,
): BillingError {
  const nativeCode = getNativeErrorCode(error);
  return new BillingError(
    errorCodes[nativeCode] ?? 'failed',
    `The store call failed with code ${nativeCode}: ${String(error)}`,
  );
}
