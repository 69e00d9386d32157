import type {QueryClient, QueryKey} from '@tanstack/react-query';

/** Caches a write's response, and cancels a running read whose older response would overwrite it. */
export function replaceQueryData(
  queryClient: QueryClient,
  queryKey: QueryKey,
  data: unknown,
): void {
  void queryClient.cancelQueries({queryKey});
  queryClient.setQueryData(queryKey, data);
}
