import type {ResolvedAnswer} from '../answers.ts';
import type {QuestionSet} from '../schemas/question-schemas.ts';
import {getTopTraits} from '../trait-ranking.ts';
import {getOtherTraits, TRAITS} from '../traits.ts';

const MIN_FIRST_RANK_PERCENT = 8;
const MAX_FIRST_RANK_PERCENT = 18;

export function listAnswerCombinations(set: QuestionSet): ResolvedAnswer[][] {
  let combinations: ResolvedAnswer[][] = [[]];
  for (const question of set.questions) {
    combinations = combinations.flatMap(answers =>
      question.choices.map(choice => [...answers, {question, choice}]),
    );
  }
  return combinations;
}

/** Scores every answer combination of `set` and describes each imbalance. */
export function findTraitImbalances(set: QuestionSet): string[] {
  const results = listAnswerCombinations(set).map(getTopTraits);
  const causes: string[] = [];
  for (const trait of TRAITS) {
    const secondTraits = results
      .filter(([first]) => first === trait)
      .map(([, second]) => second);
    const percent = (100 * secondTraits.length) / results.length;
    if (percent < MIN_FIRST_RANK_PERCENT || percent > MAX_FIRST_RANK_PERCENT) {
      causes.push(
        `${trait} ranks first in ${percent.toFixed(2)}% of answer combinations, expected ${MIN_FIRST_RANK_PERCENT}–${MAX_FIRST_RANK_PERCENT}%`,
      );
    }
    for (const second of getOtherTraits(trait)) {
      if (!secondTraits.includes(second)) {
        causes.push(`no answers rank ${trait} first and ${second} second`);
      }
    }
  }
  return causes;
}
