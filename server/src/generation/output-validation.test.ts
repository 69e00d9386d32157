import {describe, expect, it} from 'vitest';
import {FAKE_OUTPUTS} from '../../test/fake-content-writer.ts';
import {InvalidOutputError} from './content-writer.ts';
import {validateOutput} from './output-validation.ts';

describe('validateOutput', () => {
  it('normalises whitespace and quotes', () => {
    const output = {title: " The Keeper's Key\n", portrait: 'You say "soon".'};

    expect(validateOutput('card', output, [])).toEqual({
      title: 'The Keeper’s Key',
      portrait: 'You say “soon”.',
    });
  });

  it('drops fields that the kind does not have', () => {
    const output = {title: 'Title', portrait: 'Portrait.', traits: ['bold']};

    expect(validateOutput('card', output, [])).toEqual({
      title: 'Title',
      portrait: 'Portrait.',
    });
  });

  it('accepts a portrait of 280 characters', () => {
    expect(
      validateOutput('card', {title: 'Title', portrait: 'x'.repeat(280)}, [])
        .portrait,
    ).toHaveLength(280);
  });

  it.each([
    ['281 characters', 'x'.repeat(281)],
    ['only whitespace', ' \n'],
    ['a NUL character', 'Portrait\u0000.'],
    ['an unpaired surrogate', 'Portrait\ud83d.'],
  ])('rejects a portrait with %s', (_description, portrait) => {
    expect(() =>
      validateOutput('card', {title: 'Title', portrait}, []),
    ).toThrow(InvalidOutputError);
  });

  it('rejects a guide with two strengths', () => {
    const output = {...FAKE_OUTPUTS.guide, strengths: ['One.', 'Two.']};

    expect(() => validateOutput('guide', output, [])).toThrow(
      'guide.strengths',
    );
  });

  it('rejects a blocked term in a list without quoting the text', () => {
    const output = {
      ...FAKE_OUTPUTS.guide,
      blindSpots: ['One.', 'You Should rest.'],
    };

    expect(() => validateOutput('guide', output, ['you should'])).toThrow(
      /^guide.blindSpots: contains a blocked term$/,
    );
  });
});
