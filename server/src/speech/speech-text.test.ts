import {describe, expect, it} from 'vitest';
import {prepareSpeechText} from './speech-text.ts';

describe('prepareSpeechText', () => {
  it.each([
    ['A naïve café', 'A naive cafe'],
    ['It’s “fine”…', `It's "fine"...`],
    ['Wait—then go – slowly', 'Wait, then go, slowly'],
    ['A well-kept 5–10 minutes', 'A well-kept 5 to 10 minutes'],
    ['A *very* good ✨ day', 'A very good day'],
  ])('rewrites %j as %j', (text, expected) => {
    expect(prepareSpeechText(text)).toBe(expected);
  });
});
