import type {
  AttemptSubmission,
  PillProgress,
  UnfinishedAttempt,
} from '../../../shared/api';
import {useUnsentWrites} from '../../offline-queue';

/** A pill's answered attempts that have no card: those still queued, then those on the server. */
export function useUnfinishedAttempts(
  progress: PillProgress,
): UnfinishedAttempt[] {
  const queuedAttempts = useUnsentWrites<AttemptSubmission>('attempt')
    .filter(({body}) => body.pillId === progress.id)
    .map(({resourceId, body}): UnfinishedAttempt => ({
      attemptId: resourceId,
      setIndex: body.setIndex,
      status: 'submitted',
    }));

  return [...queuedAttempts, ...progress.unfinishedAttempts];
}
