import type {ResolvedAnswer} from './answers.ts';
import type {Choice} from './schemas/question-schemas.ts';
import {getTopTraits} from './trait-ranking.ts';
import type {Trait} from './traits.ts';

export interface TraitEvidence {
  trait: Trait;
  choice: Choice;
}

/** Returns the choices that carry `trait`, those with it as the first tag first. */
export function findChoicesWithTrait(
  choices: readonly Choice[],
  trait: Trait,
): Choice[] {
  return [
    ...choices.filter(choice => choice.traits[0] === trait),
    ...choices.filter(choice => choice.traits[1] === trait),
  ];
}

/**
 * Pairs each of the top three traits with a different chosen choice that
 * carries it. The search backtracks, because one trait's preferred choice can
 * be the only one that carries another.
 */
export function pairTraitsWithChoices(
  answers: readonly ResolvedAnswer[],
): [TraitEvidence, TraitEvidence, TraitEvidence] {
  const choices = answers.map(({choice}) => choice);
  const [firstTrait, secondTrait, thirdTrait] = getTopTraits(answers);

  for (const first of findChoicesWithTrait(choices, firstTrait)) {
    for (const second of findChoicesWithTrait(choices, secondTrait)) {
      for (const third of findChoicesWithTrait(choices, thirdTrait)) {
        if (new Set([first, second, third]).size === 3) {
          return [
            {trait: firstTrait, choice: first},
            {trait: secondTrait, choice: second},
            {trait: thirdTrait, choice: third},
          ];
        }
      }
    }
  }
  throw new Error(
    `No three different choices carry ${firstTrait}, ${secondTrait} and ${thirdTrait}`,
  );
}
