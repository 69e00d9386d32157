import {describe, expect, it} from 'vitest';
import {createPlayedSet} from '../../../test/fixture-answers.ts';
import {createFixtureContent} from '../../../test/fixture-content.ts';
import {composeCard} from './compose-card.ts';

const {templates} = createFixtureContent();

describe('composeCard', () => {
  it('takes the title of the first and second trait', () => {
    expect(
      composeCard(templates, 'love', createPlayedSet(1, 'aaaaaa')).title,
    ).toBe('love steady playful');
  });

  it('joins the sentences written for the played set', () => {
    expect(
      composeCard(templates, 'love', createPlayedSet(3, 'aaaaaa')).portrait,
    ).toBe('First love-3 steady. Second love-3 playful.');
  });
});
