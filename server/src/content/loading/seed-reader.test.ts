import {describe, expect, it} from 'vitest';
import {createFixtureSet} from '../../../test/fixture-content.ts';
import {createSeedDirectory} from '../../../test/fixture-seed.ts';
import {questionsFileSchema} from '../schemas/question-schemas.ts';
import {SeedError} from './seed-error.ts';
import {SeedReader} from './seed-reader.ts';

const FILE = 'questions/love.yaml';
const SETS = [1, 2, 3].map(index => createFixtureSet('love', index));
const FIRST_LABEL = 'Label love-1-q1-a';
const FIRST_CHOICE = `${FILE}: sets[love-1].questions[love-1-q1].choices[love-1-q1-a]`;

function readEditedQuestions(edit: (source: string) => string | Buffer) {
  const seed = createSeedDirectory();
  seed.writeYaml(FILE, {sets: SETS});
  seed.editFile(FILE, edit);
  const reader = new SeedReader(seed.directory);
  const sets = reader.readYaml(FILE, questionsFileSchema)?.sets;
  return {sets, errorMessage: new SeedError(reader.issues).message};
}

describe('SeedReader.readYaml', () => {
  it('ignores a byte-order mark and CRLF line endings', () => {
    const {sets} = readEditedQuestions(
      source => `\uFEFF${source.replaceAll('\n', '\r\n')}`,
    );

    expect(sets).toEqual(SETS);
  });

  it.each(["Say 'it's late'", '“Say ‘it’s late’”'])(
    'reads the label %s with typographic quotes',
    label => {
      const {sets} = readEditedQuestions(source =>
        source.replace(FIRST_LABEL, label),
      );

      expect(sets?.[0]?.questions[0]?.choices[0]?.label).toBe(
        'Say ‘it’s late’',
      );
    },
  );

  it.each([
    {
      mistake: 'an over-long label',
      from: FIRST_LABEL,
      to: 'x'.repeat(61),
      expected: `${FIRST_CHOICE}.label: has 61 characters, expected at most 60`,
    },
    {
      mistake: 'a label with double quotation marks',
      from: FIRST_LABEL,
      to: 'Say "hello"',
      expected: `${FIRST_CHOICE}.label: contains double quotation marks`,
    },
    {
      mistake: 'a short paragraph',
      from: ' text text',
      to: '',
      expected: `${FIRST_CHOICE}.recollection: has 14 words, expected 16–30`,
    },
    {
      mistake: 'a misspelt key',
      from: 'label:',
      to: 'lable:',
      expected: `${FIRST_CHOICE}.label: is missing`,
    },
    {
      mistake: 'an unknown trait',
      from: '- steady',
      to: '- calm',
      expected: `${FIRST_CHOICE}.traits[1]: Invalid option`,
    },
    {
      mistake: 'an overused tag',
      from: '- steady',
      to: '- playful',
      expected:
        'sets[love-1]: playful is the first trait of 4 choices, expected at most 3',
    },
    {
      mistake: 'a card picture of another set',
      from: 'steady: love-1-q1-scene',
      to: 'steady: love-2-q1-scene',
      expected:
        'sets[love-1].imageKeyByTrait.steady: "love-2-q1-scene" is not the imageKey',
    },
    {
      mistake: 'an unquoted colon',
      from: 'Set love-1',
      to: 'Set: one',
      expected: 'questions/love.yaml: line 4: invalid YAML',
    },
  ])('names the entry and cause of $mistake', ({from, to, expected}) => {
    const {errorMessage} = readEditedQuestions(source =>
      source.replace(from, to),
    );

    expect(errorMessage).toContain(expected);
  });

  it('rejects a file that is not UTF-8', () => {
    const {errorMessage} = readEditedQuestions(source =>
      Buffer.from(source.replace(FIRST_LABEL, 'Café'), 'latin1'),
    );

    expect(errorMessage).toBe(`${FILE}: file is not saved as UTF-8`);
  });
});
