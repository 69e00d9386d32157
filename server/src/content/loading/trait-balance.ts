import type {ResolvedAnswer} from '../answers.ts';
import type {QuestionSet} from '../schemas/question-schemas.ts';
import {getTopTraits} from '../trait-ranking.ts';
import {getOtherTraits, TRAITS} from '../traits.ts';

/** With a three-choice question, the tags cannot divide evenly among the traits. */
function getFirstRankLimits({questions}: QuestionSet): {
  minPercent: number;
  maxPercent: number;
} {
  return questions.every(({choices}) => choices.length === 4)
    ? {minPercent: 8, maxPercent: 18}
    : {minPercent: 4, maxPercent: 22};
}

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
  const {minPercent, maxPercent} = getFirstRankLimits(set);
  const causes: string[] = [];
  for (const trait of TRAITS) {
    const secondTraits = results
      .filter(([first]) => first === trait)
      .map(([, second]) => second);
    const percent = (100 * secondTraits.length) / results.length;
    if (percent < minPercent || percent > maxPercent) {
      causes.push(
        `${trait} ranks first in ${percent.toFixed(2)}% of answer combinations, expected ${minPercent}–${maxPercent}%`,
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
