import {describe, expect, it} from 'vitest';
import {createPlayedSet} from '../../test/fixture-answers.ts';
import {resolveAnswers} from './answers.ts';

describe('resolveAnswers', () => {
  it('returns the answers in question order', () => {
    const {set, answers} = createPlayedSet(1, 'dcbaaa');

    const [firstAnswer] = resolveAnswers({set, answers: answers.toReversed()});

    expect(firstAnswer?.choice.id).toBe('love-1-q1-d');
  });

  it('rejects a missing answer', () => {
    expect(() => resolveAnswers(createPlayedSet(1, 'aaaaa'))).toThrow(
      'Question love-1-q6 has 0 answers, expected 1',
    );
  });

  it.each([
    [
      'love-1-q1',
      'love-1-q1-b',
      'Question love-1-q1 has 2 answers, expected 1',
    ],
    ['love-2-q6', 'love-2-q6-a', 'Question love-2-q6 is not in set love-1'],
    [
      'love-1-q6',
      'love-1-q1-b',
      'Question love-1-q6 has no choice love-1-q1-b',
    ],
  ])('rejects %s: %s as the sixth answer', (questionId, choiceId, expected) => {
    const {set, answers} = createPlayedSet(1, 'aaaaa');

    expect(() =>
      resolveAnswers({set, answers: [...answers, {questionId, choiceId}]}),
    ).toThrow(expected);
  });
});
