import {describe, expect, it} from 'vitest';
import {parseYaml} from './parse-yaml.ts';

describe('parseYaml', () => {
  it('reads a no-break space as a space', () => {
    expect(parseYaml('label:\u00A0Wade in')).toEqual({
      data: {label: 'Wade in'},
    });
  });

  it('ignores a comment after a value', () => {
    expect(parseYaml('label: Wade in # shortened')).toEqual({
      data: {label: 'Wade in'},
    });
  });

  it.each([
    ['Open door #3', 'contains " #" needs quotes'],
    ['One rule: stay', 'contains ": " needs quotes'],
    ['*Run*', 'starts with "*" needs quotes'],
  ])('rejects the unquoted text %j', (text, expectedCause) => {
    expect(parseYaml(`id: door\nlabel: ${text}`)).toEqual({
      line: 2,
      cause: expect.stringContaining(expectedCause),
    });
  });
});
