import {shallowEqual, useSelector} from 'react-redux';

import type {PillId} from '../../../shared/api';
import type {Draft} from '../model/draft';
import type {DraftsRootState} from '../model/draftsSlice';

export function usePillDrafts(pillId: PillId): Draft[] {
  return useSelector(
    ({drafts}: DraftsRootState) =>
      Object.values(drafts).filter(draft => draft.pillId === pillId),
    shallowEqual,
  );
}

export function useHasDrafts(): boolean {
  return useSelector(
    ({drafts}: DraftsRootState) => Object.keys(drafts).length > 0,
  );
}
