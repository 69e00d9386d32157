import {describe, expect, it} from 'vitest';
import {parse} from 'yaml';
import {straightenQuoteDelimiters} from './quote-delimiters.ts';

describe('straightenQuoteDelimiters', () => {
  it.each([
    ['a: “One rule: stay”', {a: 'One rule: stay'}],
    ['a: ‘It’s late: go’ # comment', {a: 'It’s late: go'}],
    ['a: ‘It’’s late’', {a: 'It’s late'}],
    ["a: “It's late”", {a: "It's late"}],
    ['a: “Say “fine”, then: more”', {a: 'Say “fine”, then: more'}],
    ['a: ‘Say ‘fine’, then go’', {a: 'Say ‘fine’, then go'}],
    ['a: “Two\n  lines”', {a: 'Two lines'}],
    ['a: [“One, two”, ‘Three: four’]', {a: ['One, two', 'Three: four']}],
    ['- {a: “One, two”, b: “#E0426A”}', [{a: 'One, two', b: '#E0426A'}]],
    [
      '- a: “One: two”\n  b: “Three: four”',
      [{a: 'One: two', b: 'Three: four'}],
    ],
  ])('treats the curly quotes of %j as delimiters', (source, expected) => {
    expect(parse(straightenQuoteDelimiters(source))).toEqual(expected);
  });

  it.each([
    'a: “Later,” you say, “perhaps.”',
    'a: “Fine”, you say.',
    'a: ‘Fine’ is a word.\nb: At the neighbours’',
    'a: ‘Fine’ is not ‘good’',
    "a: '“A whole quotation”'",
    'a: "You say: “fine”, and go"',
    'a: >-\n  “A whole quotation”',
  ])('leaves the quotations of %j unchanged', source => {
    expect(straightenQuoteDelimiters(source)).toBe(source);
  });
});
