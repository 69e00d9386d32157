import {useIsPillUnlocked} from '../../../entities/entitlement';
import {isFreeSet} from '../../../entities/pill';
import {
  usePillDrafts,
  useUnfinishedAttempts,
  type Draft,
} from '../../../features/quiz-draft';
import type {
  Pill,
  PillProgress,
  QuestionSet,
  SetResult,
  UnfinishedAttempt,
} from '../../../shared/api';

export interface SetSummary {
  set: QuestionSet;
  isLocked: boolean;
  draft?: Draft;
  unfinishedAttempt?: UnfinishedAttempt;
  result?: SetResult;
}

export function useSetSummaries(
  pill: Pill,
  progress: PillProgress,
): SetSummary[] {
  const isPillUnlocked = useIsPillUnlocked(pill.id);
  const drafts = usePillDrafts(pill.id);
  const unfinishedAttempts = useUnfinishedAttempts(progress);

  return pill.sets.map(set => {
    const belongsToSet = ({setIndex}: {setIndex: number}): boolean =>
      setIndex === set.index;
    const isLocked = !isPillUnlocked && !isFreeSet(set.index);
    return {
      set,
      isLocked,
      draft: isLocked ? undefined : drafts.find(belongsToSet),
      unfinishedAttempt: unfinishedAttempts.find(belongsToSet),
      result: progress.setResults.find(belongsToSet),
    };
  });
}
