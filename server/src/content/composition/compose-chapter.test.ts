import {describe, expect, it} from 'vitest';
import {createPlayedSet} from '../../../test/fixture-answers.ts';
import {
  createFixtureContent,
  removePadding,
} from '../../../test/fixture-content.ts';
import {composeChapter} from './compose-chapter.ts';

const {templates} = createFixtureContent();

describe('composeChapter', () => {
  it('puts a different recollection before each trait paragraph', () => {
    const {paragraphs} = composeChapter(templates, 'love', [
      createPlayedSet(1, 'aaaaaa'),
    ]);

    expect(paragraphs.map(removePadding)).toEqual([
      'Opening love steady.',
      'Recollection love-1-q3-a. First love steady 1.',
      'Recollection love-1-q5-a. First love steady 2.',
      'Recollection love-1-q2-a. Second love playful 1.',
      'Recollection love-1-q4-a. Second love playful 2.',
      'Pair love steady playful.',
      'Recollection love-1-q1-a. Third love curious.',
      'Blind spot love steady.',
      'Closing love steady.',
    ]);
  });

  it('omits a second recollection when no unused choice carries the trait', () => {
    const {paragraphs} = composeChapter(templates, 'love', [
      createPlayedSet(1, 'aaabac'),
    ]);

    expect(paragraphs.map(removePadding)).toContain(
      'Second love reflective 2.',
    );
  });

  it('ranks the traits over all played sets', () => {
    const playedSets = [
      createPlayedSet(1, 'aaaaaa'),
      createPlayedSet(2, 'bababa'),
    ];

    expect(composeChapter(templates, 'love', playedSets).title).toBe(
      'Chapter love playful',
    );
  });

  it('breaks a tie by set order instead of play order', () => {
    const playedSets = [
      createPlayedSet(2, 'cccccc'),
      createPlayedSet(1, 'aaaaaa'),
    ];

    expect(composeChapter(templates, 'love', playedSets).title).toBe(
      'Chapter love steady',
    );
  });
});
