import {describe, expect, it} from 'vitest';
import {createFixtureContent} from '../../../test/fixture-content.ts';
import {formatResults} from './result-preview.ts';

const content = createFixtureContent();

describe('formatResults', () => {
  it('prints a card and guide per set, and one chapter', () => {
    const output = formatResults(content, ['love-1:aaaaaa', 'love-2:BABABA']);

    expect(output.match(/^# .*/gm)).toEqual([
      '# Card for love-1: love steady playful',
      '# Guide for love-1',
      '# Card for love-2: love playful curious',
      '# Guide for love-2',
      '# Chapter for love: Chapter love playful',
    ]);
  });

  it('prints each strength below its choice', () => {
    expect(formatResults(content, ['love-1:aaaaaa'])).toContain(
      'You chose “Label love-1-q2-a” (playful)\nStrength love-1 playful',
    );
  });

  it.each([
    ['love-4:aaaaaa', 'no set has the id "love-4"'],
    ['love-1:aaa', 'expected 6 letters after the colon, received 3'],
    ['love-1:aaaaae', 'question love-1-q6 has no choice "e"'],
  ])('rejects %s', (argument, expected) => {
    expect(() => formatResults(content, [argument])).toThrow(expected);
  });
});
