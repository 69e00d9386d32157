import type {Store} from '@reduxjs/toolkit';
import {focusManager, onlineManager} from '@tanstack/react-query';

import {isPermanentError} from '../../../shared/api';
import type {QueuedWrite} from './queuedWrite';
import {
  removeWrite,
  selectNextWrite,
  updateWrite,
  type QueueRootState,
} from './queueSlice';

export interface QueueWorker {
  /** Sends queued writes, one at a time, until the returned function is called. */
  start: () => () => void;
  /** Resolves once no settings write is queued; rejects when one cannot be sent. */
  flushSettings: () => Promise<void>;
}

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

export function createQueueWorker(
  store: Store<QueueRootState>,
  sendWrite: (write: QueuedWrite) => Promise<void>,
): QueueWorker {
  let isRunning = false;
  let isDraining = false;
  let activeRequest: Promise<void> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;

  const getNextWrite = (): QueuedWrite | undefined =>
    selectNextWrite(store.getState());

  async function processWrite(write: QueuedWrite): Promise<void> {
    try {
      await sendWrite(write);
      store.dispatch(removeWrite(write));
    } catch (error) {
      // After a 401 the write stays queued for this user's next session.
      const isRejected =
        isPermanentError(error) && error.code !== 'unauthorized';
      store.dispatch(
        updateWrite({
          ...write,
          isRejected,
          failureCount: write.failureCount + 1,
        }),
      );
      if (!isRejected) {
        throw error;
      }
    }
  }

  async function sendWritesWhile(
    shouldSend: (write: QueuedWrite) => boolean,
  ): Promise<void> {
    let write = getNextWrite();
    while (write && shouldSend(write)) {
      activeRequest ??= processWrite(write).finally(() => {
        activeRequest = undefined;
      });
      await activeRequest;
      write = getNextWrite();
    }
  }

  async function drainQueue(): Promise<void> {
    if (isDraining || !getNextWrite()) {
      return;
    }
    isDraining = true;
    clearTimeout(retryTimer);
    try {
      await sendWritesWhile(() => isRunning && onlineManager.isOnline());
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    } catch {
      if (isRunning) {
        retryTimer = setTimeout(drainQueue, retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      }
    } finally {
      isDraining = false;
    }
  }

  function start(): () => void {
    isRunning = true;
    const subscriptions = [store, onlineManager, focusManager].map(source =>
      source.subscribe(drainQueue),
    );
    void drainQueue();

    return () => {
      isRunning = false;
      clearTimeout(retryTimer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }

  return {
    start,
    flushSettings: () => sendWritesWhile(write => write.kind === 'settings'),
  };
}
