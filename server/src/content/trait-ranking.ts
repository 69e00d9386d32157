import type {ResolvedAnswer} from './answers.ts';
import {TRAITS, type TopTraits, type Trait} from './traits.ts';

export interface TraitScore {
  trait: Trait;
  score: number;
}

interface TraitTally extends TraitScore {
  firstTagCount: number;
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
  // A Map keeps the order in which the traits were first chosen.
  const tallies = new Map<Trait, TraitTally>();
  const addScore = (trait: Trait, score: number, firstTagCount = 0): void => {
    const tally = tallies.get(trait) ?? {trait, score: 0, firstTagCount: 0};
    tally.score += score;
    tally.firstTagCount += firstTagCount;
    tallies.set(trait, tally);
  };
  for (const {choice} of answers) {
    addScore(choice.traits[0], FIRST_TAG_SCORE, 1);
    addScore(choice.traits[1], SECOND_TAG_SCORE);
  }
  for (const trait of TRAITS) {
    addScore(trait, 0);
  }
  return [...tallies.values()]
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
  const scores = new Map<Trait, number>();
  for (const traits of topTraitsByPill) {
    traits.forEach((trait, rank) => {
      scores.set(trait, (scores.get(trait) ?? 0) + SCORES_BY_RANK[rank]!);
    });
  }
  return [...scores.keys()].sort((a, b) => scores.get(b)! - scores.get(a)!);
}
