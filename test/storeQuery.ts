import type {TestDevice} from './createTestDevice';

/** Writes a cached response to the device's storage in format version 1. */
export function storeQuery(
  {services, home}: TestDevice,
  queryKey: string[],
  data: unknown,
) {
  return services.storage.setItem(
    `users/${home.user.id}/v1/queries/${JSON.stringify(queryKey)}`,
    JSON.stringify({queryKey, data, updatedAt: Date.now()}),
  );
}
