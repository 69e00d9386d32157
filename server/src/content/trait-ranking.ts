import type {ResolvedAnswer} from './answers.ts';
import {TRAITS, type TopTraits, type Trait} from './traits.ts';

export interface TraitScore {
  trait: Trait;
  score: number;
}

const FIRST_TAG_SCORE = 2;
const SECOND_TAG_SCORE = 1;

/** Two third ranks outweigh one first rank, so a recurring trait always leads. */
const SCORES_BY_RANK = [5, 4, 3];

/**
 * Ranks all eight traits by score. Ties go to the higher count of first tags,
 * then to the trait chosen earliest.
 */
export function rankTraits(answers: readonly ResolvedAnswer[]): TraitScore[] {
  const tagPairs = answers.map(({choice}) => choice.traits);
  const traitsInChosenOrder = [...new Set([...tagPairs.flat(), ...TRAITS])];
  return traitsInChosenOrder
    .map(trait => {
      const firstTagCount = tagPairs.filter(tags => tags[0] === trait).length;
      const secondTagCount = tagPairs.filter(tags => tags[1] === trait).length;
      const score =
        firstTagCount * FIRST_TAG_SCORE + secondTagCount * SECOND_TAG_SCORE;
      return {trait, score, firstTagCount};
    })
    .sort((a, b) => b.score - a.score || b.firstTagCount - a.firstTagCount)
    .map(({trait, score}) => ({trait, score}));
}

export function getTopTraits(answers: readonly ResolvedAnswer[]): TopTraits {
  return rankTraits(answers)
    .slice(0, 3)
    .map(({trait}) => trait) as TopTraits;
}

/**
 * Ranks the traits that occur in the results of several pills, strongest
 * first. Ties go to the trait that occurs earliest.
 */
export function rankTraitsAcrossPills(
  topTraitsByPill: readonly TopTraits[],
): Trait[] {
  const getScore = (trait: Trait): number =>
    topTraitsByPill.reduce(
      (score, traits) => score + (SCORES_BY_RANK[traits.indexOf(trait)] ?? 0),
      0,
    );
  return [...new Set(topTraitsByPill.flat())].sort(
    (a, b) => getScore(b) - getScore(a),
  );
}
