import {describe, expect, it} from 'vitest';
import {countWords, normalizeText, splitSentences} from './text.ts';

describe('countWords', () => {
  it.each([
    ['', 0],
    ['It’s half-past nine.', 3],
    [' One paragraph.\n\nAnother  one. ', 4],
  ])('counts the words of %j', (text, expected) => {
    expect(countWords(text)).toBe(expected);
  });
});

describe('normalizeText', () => {
  it.each([
    [`You say "fine" and it's not.`, 'You say “fine” and it’s not.'],
    [`The neighbours' cat says 'no'.`, 'The neighbours’ cat says ‘no’.'],
    [`"'Later,' you said."`, '“‘Later,’ you said.”'],
    [' Two\r\nlines\u00a0 here ', 'Two lines here'],
  ])('normalises %j', (text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });
});

describe('splitSentences', () => {
  it('keeps a quoted question within its sentence', () => {
    expect(
      splitSentences('You ask “why?” twice. They say “fine.” You wait.'),
    ).toEqual(['You ask “why?” twice.', 'They say “fine.”', 'You wait.']);
  });
});
