import type {Store} from '@reduxjs/toolkit';
import type {QueryClient} from '@tanstack/react-query';

import {cacheUser} from '../../entities/user';
import {sendCapsuleDone} from '../../features/capsule-completion';
import {sendChapterRewrite} from '../../features/chapter-generation';
import {sendReport} from '../../features/content-report';
import {
  createQueueWorker,
  type WriteKind,
  type WriteSender,
} from '../../features/offline-queue';
import {sendAttempt} from '../../features/quiz-draft';
import {sendReadingState} from '../../features/reading-position';
import type {ActiveSession} from '../../features/session';
import {sendSettings} from '../../features/user-settings';
import type {ApiClient} from '../../shared/api';
import {createQueryClient} from './createQueryClient';
import {loadReduxStore, type RootState} from './loadReduxStore';
import {persistQueries} from './persistQueries';

export interface UserData {
  api: ApiClient;
  queryClient: QueryClient;
  store: Store<RootState>;
  startQueue: () => () => void;
}

const WRITE_SENDERS: Record<WriteKind, WriteSender> = {
  settings: sendSettings,
  attempt: sendAttempt,
  capsuleDone: sendCapsuleDone,
  readingState: sendReadingState,
  chapterRewrite: sendChapterRewrite,
  report: sendReport,
};

/** Every session gets its own cache and store, so a late response can never reach another account. */
export async function loadUserData({
  api,
  records,
  initialUser,
}: ActiveSession): Promise<UserData> {
  const queryClient = createQueryClient();
  const [store] = await Promise.all([
    loadReduxStore(records),
    persistQueries(queryClient, records),
  ]);
  if (initialUser) {
    cacheUser(queryClient, initialUser);
  }
  const worker = createQueueWorker(store, write =>
    WRITE_SENDERS[write.kind](write, {api, queryClient}),
  );

  return {
    queryClient,
    store,
    startQueue: worker.start,
    api: {
      // Reads can start generation too, so each request waits for a queued AI opt-out.
      async sendRequest(request) {
        await worker.flushSettings();
        return api.sendRequest(request);
      },
    },
  };
}
