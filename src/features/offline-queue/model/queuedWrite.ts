import {z} from 'zod/v3';

export const zQueuedWrite = z.object({
  /** Distinguishes a write from a later one that replaced it while it was being sent. */
  id: z.string(),
  kind: z.enum([
    'settings',
    'attempt',
    'capsuleDone',
    'readingState',
    'chapterRewrite',
    'report',
  ]),
  /** A new write replaces the queued one with the same `kind` and `resourceId`. */
  resourceId: z.string(),
  /** The request body: a value, never a toggle, so that sending it twice is harmless. */
  body: z.unknown(),
  failureCount: z.number(),
  isRejected: z.boolean(),
});

export type QueuedWrite = z.infer<typeof zQueuedWrite>;
export type WriteKind = QueuedWrite['kind'];
export type WriteRequest = Pick<QueuedWrite, 'kind' | 'resourceId' | 'body'>;

export function getWriteKey({kind, resourceId}: WriteRequest): string {
  return `${kind}/${resourceId}`;
}
