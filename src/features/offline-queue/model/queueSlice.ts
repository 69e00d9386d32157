import {createSlice, nanoid, type PayloadAction} from '@reduxjs/toolkit';

import {getWriteKey, type QueuedWrite, type WriteRequest} from './queuedWrite';

type WritesByKey = Record<string, QueuedWrite>;

export interface QueueRootState {
  queue: WritesByKey;
}

function isStillQueued(writes: WritesByKey, write: QueuedWrite): boolean {
  return writes[getWriteKey(write)]?.id === write.id;
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState: {} as WritesByKey,
  reducers: {
    enqueueWrite: {
      prepare: (request: WriteRequest) => ({
        payload: {...request, id: nanoid(), failureCount: 0, isRejected: false},
      }),
      reducer(writes, {payload}: PayloadAction<QueuedWrite>) {
        writes[getWriteKey(payload)] = payload;
      },
    },
    updateWrite(writes, {payload}: PayloadAction<QueuedWrite>) {
      if (isStillQueued(writes, payload)) {
        writes[getWriteKey(payload)] = payload;
      }
    },
    removeWrite(writes, {payload}: PayloadAction<QueuedWrite>) {
      if (isStillQueued(writes, payload)) {
        delete writes[getWriteKey(payload)];
      }
    },
  },
});

export const {enqueueWrite, updateWrite, removeWrite} = queueSlice.actions;

/**
 * Settings go first, so that the server knows of an AI opt-out before it receives any answers.
 * Then the write with the fewest failures, so that one failing write does not block the others.
 */
export function selectNextWrite({
  queue,
}: QueueRootState): QueuedWrite | undefined {
  const writes = Object.values(queue)
    .filter(write => !write.isRejected)
    .sort((first, second) => first.failureCount - second.failureCount);
  return writes.find(write => write.kind === 'settings') ?? writes[0];
}
