import {describe, expect, it} from 'vitest';
import {createFixtureSet} from '../../../test/fixture-content.ts';
import {findTraitImbalances} from './trait-balance.ts';

function createSetWithoutBoldChoices() {
  const set = createFixtureSet('love', 1);
  for (const question of set.questions) {
    question.choices = question.choices.filter(
      ({traits}) => !traits.includes('bold'),
    );
  }
  return set;
}

describe('findTraitImbalances', () => {
  it('accepts a balanced set', () => {
    expect(findTraitImbalances(createFixtureSet('love', 1))).toEqual([]);
  });

  it('accepts the smaller share that a three-choice question causes', () => {
    const set = createFixtureSet('love', 1);
    set.questions[0]?.choices.pop();

    expect(findTraitImbalances(set)).toEqual([]);
  });

  it('applies narrower limits when every question has four choices', () => {
    const set = createFixtureSet('love', 1);
    set.questions[0]!.choices[0]!.traits = ['playful', 'curious'];

    expect(findTraitImbalances(set)[0]).toMatch(
      /^steady ranks first .* expected 8–18%$/,
    );
  });

  it('reports a trait that ranks first too rarely', () => {
    expect(findTraitImbalances(createSetWithoutBoldChoices())).toContain(
      'bold ranks first in 0.00% of answer combinations, expected 4–22%',
    );
  });

  it('reports an unreachable trait pair', () => {
    expect(findTraitImbalances(createSetWithoutBoldChoices())).toContain(
      'no answers rank steady first and bold second',
    );
  });
});
