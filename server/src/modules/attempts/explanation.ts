import {
  getTopTraits,
  rankTraits,
  resolveAnswers,
  type ResolvedAnswer,
} from '../../content/index.ts';
import type {Database} from '../../db/database.ts';
import type {UserContext} from '../users/user-context.ts';
import {getPlayedSet} from './cards.ts';
import {getAttemptWithPrevious, type AnsweredAttempt} from './queries.ts';
import type {AttemptComparison, Explanation} from './schemas.ts';

export function explainScene({
  question,
  choice,
}: ResolvedAnswer): Explanation['scenes'][number] {
  return {
    questionId: question.id,
    scenario: question.scenario,
    imageKey: question.imageKey,
    symbolism: question.symbolism,
    choiceLabel: choice.label,
    interpretation: choice.interpretation,
    traits: choice.traits,
  };
}

function compareWithPrevious(
  answers: ResolvedAnswer[],
  previous: AnsweredAttempt | null,
): AttemptComparison | null {
  if (!previous?.card) {
    return null;
  }
  const traits = getTopTraits(answers);
  const previousTraits = previous.card.traits;
  const previousChoiceIds = previous.answers.map(({choiceId}) => choiceId);
  return {
    previousAttemptId: previous.id,
    previousTitle: previous.card.title,
    previousSubmittedAt: previous.submittedAt,
    changedAnswerCount: answers.filter(
      ({choice}) => !previousChoiceIds.includes(choice.id),
    ).length,
    addedTraits: traits.filter(trait => !previousTraits.includes(trait)),
    removedTraits: previousTraits.filter(trait => !traits.includes(trait)),
  };
}

export async function getExplanation(
  database: Database,
  {catalog, user}: UserContext,
  attemptId: string,
): Promise<Explanation> {
  const attempt = await getAttemptWithPrevious(database, user.id, attemptId);
  const answers = resolveAnswers(getPlayedSet(catalog, attempt));
  return {
    scenes: answers.map(explainScene),
    traitScores: rankTraits(answers),
    comparison: compareWithPrevious(answers, attempt.previous),
  };
}
