import {describe, expect, it} from 'vitest';
import {createTaggedAnswers} from '../../test/fixture-answers.ts';
import {pairTraitsWithChoices} from './trait-evidence.ts';

describe('pairTraitsWithChoices', () => {
  it('prefers a first tag to an earlier second tag', () => {
    const answers = createTaggedAnswers(
      ['bold', 'steady'],
      ['steady', 'tender'],
      ['tender', 'bold'],
    );

    expect(pairTraitsWithChoices(answers)).toMatchObject([
      {trait: 'bold', choice: {id: 'choice-1'}},
      {trait: 'steady', choice: {id: 'choice-2'}},
      {trait: 'tender', choice: {id: 'choice-3'}},
    ]);
  });

  it('leaves a choice to the trait that no other choice carries', () => {
    const answers = createTaggedAnswers(
      ['steady', 'bold'],
      ['steady', 'tender'],
      ['steady', 'playful'],
    );

    expect(pairTraitsWithChoices(answers)).toMatchObject([
      {trait: 'steady', choice: {id: 'choice-3'}},
      {trait: 'bold', choice: {id: 'choice-1'}},
      {trait: 'tender', choice: {id: 'choice-2'}},
    ]);
  });
});
