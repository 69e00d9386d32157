import type {
  Choice,
  Question,
  QuestionSet,
} from './schemas/question-schemas.ts';

export interface Answer {
  questionId: string;
  choiceId: string;
}

export interface ResolvedAnswer {
  question: Question;
  choice: Choice;
}

/** The revision of a set that was played, and the answers given for it. */
export interface PlayedSet {
  set: QuestionSet;
  answers: readonly Answer[];
}

export class InvalidAnswersError extends Error {
  override name = 'InvalidAnswersError';
}

/**
 * Returns the answers in question order. Throws `InvalidAnswersError` unless
 * each question has exactly one answer that names one of its choices.
 */
export function resolveAnswers({set, answers}: PlayedSet): ResolvedAnswer[] {
  for (const {questionId} of answers) {
    if (!set.questions.some(({id}) => id === questionId)) {
      throw new InvalidAnswersError(
        `Question ${questionId} is not in set ${set.id}`,
      );
    }
  }
  return set.questions.map(question => {
    const choiceIds = answers
      .filter(({questionId}) => questionId === question.id)
      .map(({choiceId}) => choiceId);
    if (choiceIds.length !== 1) {
      throw new InvalidAnswersError(
        `Question ${question.id} has ${choiceIds.length} answers, expected 1`,
      );
    }
    const choice = question.choices.find(({id}) => id === choiceIds[0]);
    if (!choice) {
      throw new InvalidAnswersError(
        `Question ${question.id} has no choice ${choiceIds[0]}`,
      );
    }
    return {question, choice};
  });
}
