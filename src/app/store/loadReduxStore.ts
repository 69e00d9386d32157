import {configureStore, type Store} from '@reduxjs/toolkit';

import {
  queueSlice,
  zQueuedWrite,
  type QueuedWrite,
} from '../../features/offline-queue';
import {draftsSlice, zDraft, type Draft} from '../../features/quiz-draft';
import type {RecordStore} from '../../shared/lib/recordStore';

export interface RootState {
  drafts: Record<string, Draft>;
  queue: Record<string, QueuedWrite>;
}

function persistChanges(
  records: RecordStore,
  previousState: RootState,
  state: RootState,
): void {
  for (const collection of ['queue', 'drafts'] as const) {
    for (const key of Object.keys({
      ...previousState[collection],
      ...state[collection],
    })) {
      if (!(key in state[collection])) {
        records.removeRecord(collection, key);
      } else if (state[collection][key] !== previousState[collection][key]) {
        records.writeRecord(collection, key, state[collection][key]);
      }
    }
  }
}

/** Creates the store from the phone's drafts and queue, and stores every later change. */
export async function loadReduxStore(
  records: RecordStore,
): Promise<Store<RootState>> {
  const [drafts, queue] = await Promise.all([
    records.readRecords('drafts', zDraft),
    records.readRecords('queue', zQueuedWrite),
  ]);
  const store = configureStore({
    reducer: {drafts: draftsSlice.reducer, queue: queueSlice.reducer},
    preloadedState: {drafts, queue},
  });

  let persistedState = store.getState();
  store.subscribe(() => {
    persistChanges(records, persistedState, store.getState());
    persistedState = store.getState();
  });
  return store;
}
