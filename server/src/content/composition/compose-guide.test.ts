import {describe, expect, it} from 'vitest';
import {createPlayedSet} from '../../../test/fixture-answers.ts';
import {
  createFixtureContent,
  removePadding,
} from '../../../test/fixture-content.ts';
import {composeGuide} from './compose-guide.ts';

const {templates} = createFixtureContent();

describe('composeGuide', () => {
  it('takes the sections of the played set in trait order', () => {
    const guide = composeGuide(templates, 'love', createPlayedSet(2, 'aaaaaa'));

    expect(Object.values(guide).flat().map(removePadding)).toEqual([
      'Strength love-2 steady.',
      'Strength love-2 playful.',
      'Strength love-2 curious.',
      'Blind spot love-2 steady.',
      'Blind spot love-2 playful.',
      'Try love-2 steady.',
      'Question love-2 steady.',
      'Question love-2 playful.',
      'Question love-2 curious.',
    ]);
  });
});
