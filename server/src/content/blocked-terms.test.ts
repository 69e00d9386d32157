import {describe, expect, it} from 'vitest';
import {createBlockedTermFinder} from './blocked-terms.ts';

describe('createBlockedTermFinder', () => {
  it.each([
    ['invest', 'INVEST, today.'],
    ['you should', 'Perhaps You\n should rest.'],
    ['you shouldn’t', "You shouldn't go."],
    ["you shouldn't", 'You shouldn’t go.'],
    ['therapist', 'A therapist’s sofa.'],
    ['self-harm', 'Self harm'],
    ['you should', 'Perhaps you *should* rest.'],
    ['medication', 'Medi\u00ADcation'],
  ])('finds %j in %j', (term, text) => {
    expect(createBlockedTermFinder([term])(text)).toBe(term);
  });

  it.each([
    ['invest', 'You investigate.'],
    ['you should', 'You shoulder the bag.'],
    ['you should', 'It waits for you, should it rain.'],
    ['sue them', 'You pursue them.'],
  ])('does not find %j in %j', (term, text) => {
    expect(createBlockedTermFinder([term])(text)).toBeUndefined();
  });
});
