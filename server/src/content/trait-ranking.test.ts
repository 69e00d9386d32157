import {describe, expect, it} from 'vitest';
import {createTaggedAnswers} from '../../test/fixture-answers.ts';
import {
  getTopTraits,
  rankTraits,
  rankTraitsAcrossPills,
} from './trait-ranking.ts';

describe('rankTraits', () => {
  it('scores 2 for a first tag, 1 for a second tag and 0 otherwise', () => {
    const answers = createTaggedAnswers(['bold', 'tender']);

    expect(rankTraits(answers).slice(0, 3)).toEqual([
      {trait: 'bold', score: 2},
      {trait: 'tender', score: 1},
      {trait: 'steady', score: 0},
    ]);
  });
});

describe('getTopTraits', () => {
  it('breaks a score tie by the count of first tags', () => {
    const answers = createTaggedAnswers(
      ['bold', 'steady'],
      ['generous', 'steady'],
    );

    expect(getTopTraits(answers)).toEqual(['bold', 'generous', 'steady']);
  });

  it('breaks a remaining tie by the earliest question', () => {
    const answers = createTaggedAnswers(
      ['generous', 'playful'],
      ['steady', 'curious'],
    );

    expect(getTopTraits(answers)).toEqual(['generous', 'steady', 'playful']);
  });
});

describe('rankTraitsAcrossPills', () => {
  it('ranks a recurring trait above one that led a single pill', () => {
    const traits = rankTraitsAcrossPills([
      ['bold', 'curious', 'tender'],
      ['steady', 'playful', 'tender'],
    ]);

    expect(traits).toEqual(['tender', 'bold', 'steady', 'curious', 'playful']);
  });

  it('returns no traits before any result', () => {
    expect(rankTraitsAcrossPills([])).toEqual([]);
  });
});
