export {
  useEnqueueWrite,
  useQueuedWrites,
  useUnsentWrites,
} from './hooks/useQueue';
export {
  zQueuedWrite,
  type QueuedWrite,
  type WriteKind,
} from './model/queuedWrite';
export {queueSlice} from './model/queueSlice';
export {createQueueWorker} from './model/queueWorker';
export type {WriteSender} from './model/writeSender';
export {RejectedWriteNotices} from './ui/RejectedWriteNotices';
