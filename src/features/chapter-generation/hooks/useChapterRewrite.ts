import type {BookSection} from '../../../entities/book';
import {useIsOnline} from '../../../shared/lib/useIsOnline';
import {useEnqueueWrite, useUnsentWrites} from '../../offline-queue';

type RewritePhase = 'offered' | 'queued' | 'pending' | 'failed';

interface ChapterRewrite {
  /** Null when the section has no text, or no newer result. */
  phase: RewritePhase | null;
  confirmRewrite: () => void;
}

export function useChapterRewrite({
  id,
  chapter,
  status,
  body,
}: BookSection): ChapterRewrite {
  const enqueueWrite = useEnqueueWrite();
  const isOnline = useIsOnline();
  const isUnsent = useUnsentWrites('chapterRewrite').some(
    write => write.resourceId === id,
  );

  function getPhase(): RewritePhase | null {
    if (body === null) {
      return null;
    }
    if (isUnsent) {
      return isOnline ? 'pending' : 'queued';
    }
    if (status === 'pending' || status === 'failed') {
      return status;
    }
    return chapter?.isRewriteOffered ? 'offered' : null;
  }

  return {
    phase: getPhase(),
    confirmRewrite: () =>
      enqueueWrite({kind: 'chapterRewrite', resourceId: id, body: null}),
  };
}
