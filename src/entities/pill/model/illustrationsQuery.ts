import type {UseQueryOptions} from '@tanstack/react-query';

import {
  zIllustrations,
  type ApiClient,
  type Illustrations,
  type PillId,
} from '../../../shared/api';

const STALE_TIME_MS = 24 * 60 * 60_000;

/** Cached illustrations are stale at once when they lack one of `requiredImageKeys`. */
export function getIllustrationsQueryOptions(
  api: ApiClient,
  pillId: PillId,
  requiredImageKeys: string[],
): UseQueryOptions<Illustrations> {
  return {
    queryKey: ['illustrations', pillId],
    queryFn: () =>
      api.sendRequest({
        path: `/pills/${pillId}/illustrations`,
        schema: zIllustrations,
      }),
    staleTime: ({state}) =>
      requiredImageKeys.every(imageKey => state.data?.illustrations[imageKey])
        ? STALE_TIME_MS
        : 0,
  };
}
