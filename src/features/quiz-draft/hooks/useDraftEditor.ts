import {useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {useEnqueueWrite} from '../../offline-queue';
import {
  answerCurrentQuestion,
  createSubmission,
  type Draft,
} from '../model/draft';
import {removeDraft, saveDraft} from '../model/draftsSlice';

interface DraftEditor {
  draft: Draft;
  selectChoice: (choiceId: string) => void;
  /** Moves to the next question, or queues the submission after the last one. */
  confirmChoice: () => void;
}

export function useDraftEditor(
  getInitialDraft: () => Draft,
  onSubmit: (attemptId: string) => void,
): DraftEditor {
  const dispatch = useDispatch();
  const enqueueWrite = useEnqueueWrite();
  const [draft, setDraft] = useState(getInitialDraft);
  const isSubmitted = useRef(false);

  function updateDraft(nextDraft: Draft): void {
    if (!isSubmitted.current) {
      setDraft(nextDraft);
      dispatch(saveDraft(nextDraft));
    }
  }

  function confirmChoice(): void {
    if (draft.questionIndex < draft.questions.length - 1) {
      updateDraft({...draft, questionIndex: draft.questionIndex + 1});
    } else if (!isSubmitted.current) {
      isSubmitted.current = true;
      enqueueWrite({
        kind: 'attempt',
        resourceId: draft.attemptId,
        body: createSubmission(draft),
      });
      dispatch(removeDraft(draft));
      onSubmit(draft.attemptId);
    }
  }

  return {
    draft,
    selectChoice: choiceId =>
      updateDraft(answerCurrentQuestion(draft, choiceId)),
    confirmChoice,
  };
}
