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
  if (answers.length !== set.questions.length) {
    throw new InvalidAnswersError(
      `Expected ${set.questions.length} answers for set ${set.id}, received ${answers.length}`,
    );
  }
  return set.questions.map(question => {
    const answer = answers.find(({questionId}) => questionId === question.id);
    const choice = question.choices.find(({id}) => id === answer?.choiceId);
    if (!choice) {
      throw new InvalidAnswersError(
        `No answer names a choice of question ${question.id}`,
      );
    }
    return {question, choice};
  });
}
