import {useCallback} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';

import type {QueuedWrite, WriteKind, WriteRequest} from '../model/queuedWrite';
import {enqueueWrite, type QueueRootState} from '../model/queueSlice';

export function useEnqueueWrite(): (request: WriteRequest) => void {
  const dispatch = useDispatch();

  return useCallback(request => dispatch(enqueueWrite(request)), [dispatch]);
}

export function useQueuedWrites(
  predicate: (write: QueuedWrite) => boolean,
): QueuedWrite[] {
  return useSelector(
    ({queue}: QueueRootState) => Object.values(queue).filter(predicate),
    shallowEqual,
  );
}

/** Writes of `kind` that the server has not answered. `Body` is the request type of that kind. */
export function useUnsentWrites<Body>(
  kind: WriteKind,
): (QueuedWrite & {body: Body})[] {
  return useQueuedWrites(
    write => write.kind === kind && !write.isRejected,
  ) as (QueuedWrite & {body: Body})[];
}
