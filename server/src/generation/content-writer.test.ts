import {describe, expect, it} from 'vitest';
import {createPlayedSet} from '../../test/fixture-answers.ts';
import {resolveAnswers} from '../content/index.ts';
import {createWriterInput} from './content-writer.ts';

describe('createWriterInput', () => {
  it('lists the choice behind each top trait before the other choices', () => {
    const answers = resolveAnswers(createPlayedSet(1, 'aaaaaa'));

    expect(createWriterInput('guide', 'love', answers)).toEqual({
      kind: 'guide',
      pillId: 'love',
      traits: ['steady', 'playful', 'curious'],
      choiceLabels: [
        'Label love-1-q3-a',
        'Label love-1-q2-a',
        'Label love-1-q1-a',
        'Label love-1-q4-a',
        'Label love-1-q5-a',
        'Label love-1-q6-a',
      ],
    });
  });
});
