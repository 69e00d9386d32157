import {ApiError} from '../../http/errors.ts';

const REQUEST_TIMEOUT_MS = 10_000;

export interface StoreRequestOptions extends RequestInit {
  /** The HTTP statuses with which the endpoint reports an unknown purchase. */
  notFoundStatuses?: number[];
}

/** Returns the JSON response body, or null for one of `notFoundStatuses`. Any other failure is an outage. */
export async function sendStoreRequest(
  url: string,
  {notFoundStatuses = [], ...init}: StoreRequestOptions,
): Promise<unknown> {
  try {
    const response = await fetch(url, {
      ...init,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    if (notFoundStatuses.includes(response.status)) {
      return null;
    }
    if (!response.ok) {
      // The path contains a purchase token, so only the host may reach the log.
      throw new Error(`${new URL(url).host} returned HTTP ${response.status}.`);
    }
    return body === '' ? {} : (JSON.parse(body) as unknown);
  } catch (cause) {
    throw new ApiError(
      'service_unavailable',
      'The request to the store failed.',
      {cause},
    );
  }
}
