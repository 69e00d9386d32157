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

  it('reports a trait that ranks first too rarely', () => {
    expect(findTraitImbalances(createSetWithoutBoldChoices())).toContain(
      'bold ranks first in 0.00% of answer combinations, expected 8–18%',
    );
  });

  it('reports an unreachable trait pair', () => {
    expect(findTraitImbalances(createSetWithoutBoldChoices())).toContain(
      'no answers rank steady first and bold second',
    );
  });
});
