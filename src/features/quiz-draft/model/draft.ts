import {v4 as createUuid} from 'uuid';
import {z} from 'zod/v3';

import {
  zAnswer,
  zPillId,
  zQuestion,
  type AttemptSubmission,
  type PillId,
  type QuestionSet,
} from '../../../shared/api';
import type {QuizParams} from '../../../shared/routes';

export const zDraft = z.object({
  attemptId: z.string(),
  pillId: zPillId,
  setIndex: z.number(),
  setRevision: z.number(),
  /** A copy of the revision's questions, so that a content update cannot invalidate the draft. */
  questions: z.array(zQuestion),
  /** In question order. The entry at `questionIndex` can still change. */
  answers: z.array(zAnswer),
  questionIndex: z.number(),
  startedAt: z.string(),
});

export type Draft = z.infer<typeof zDraft>;

export function getDraftKey({pillId, setIndex}: QuizParams): string {
  return `${pillId}/${setIndex}`;
}

export function createDraft(pillId: PillId, set: QuestionSet): Draft {
  return {
    attemptId: createUuid(),
    pillId,
    setIndex: set.index,
    setRevision: set.revision,
    questions: set.questions,
    answers: [],
    questionIndex: 0,
    startedAt: new Date().toISOString(),
  };
}

export function answerCurrentQuestion(draft: Draft, choiceId: string): Draft {
  const questionId = draft.questions[draft.questionIndex].id;
  const confirmedAnswers = draft.answers.slice(0, draft.questionIndex);
  return {...draft, answers: [...confirmedAnswers, {questionId, choiceId}]};
}

export function createSubmission({
  pillId,
  setIndex,
  setRevision,
  answers,
  startedAt,
}: Draft): AttemptSubmission {
  return {
    pillId,
    setIndex,
    setRevision,
    answers,
    startedAt,
    submittedAt: new Date().toISOString(),
  };
}
