import type {ResolvedAnswer, Trait} from '../src/content/index.ts';
import {createFixtureAnswers, createFixtureSet} from './fixture-content.ts';

/** A played fixture set of the love pill. */
export function createPlayedSet(setIndex: number, letters: string) {
  return {
    set: createFixtureSet('love', setIndex),
    answers: createFixtureAnswers('love', setIndex, letters),
  };
}

/** One answer per tag pair; the choice ids are `choice-1`, `choice-2` and so on. */
export function createTaggedAnswers(
  ...tagPairs: [Trait, Trait][]
): ResolvedAnswer[] {
  return tagPairs.map((traits, index) => {
    const choice = {
      id: `choice-${index + 1}`,
      label: '',
      traits,
      interpretation: '',
      recollection: '',
    };
    const question = {
      id: `question-${index + 1}`,
      scenario: '',
      imageKey: '',
      symbolism: '',
      choices: [choice],
    };
    return {question, choice};
  });
}
