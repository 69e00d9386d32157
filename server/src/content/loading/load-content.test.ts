import {describe, expect, it} from 'vitest';
import {createFixtureContent} from '../../../test/fixture-content.ts';
import {writeFixtureSeed} from '../../../test/fixture-seed.ts';
import {loadContent} from './load-content.ts';

const FIRST_LABEL = 'Label love-1-q1-a';
const FIRST_CHOICE =
  'questions/love.yaml: sets[love-1].questions[love-1-q1].choices[love-1-q1-a]';

function loadEditedQuestions(edit: (source: string) => string | Buffer) {
  const seed = writeFixtureSeed();
  seed.editFile('questions/love.yaml', edit);
  return loadContent(seed.directory);
}

describe('loadContent', () => {
  it('reads every file of a seed directory', () => {
    expect(loadContent(writeFixtureSeed().directory)).toEqual(
      createFixtureContent(),
    );
  });

  it('ignores a byte-order mark and CRLF line endings', () => {
    const content = loadEditedQuestions(
      source => `\uFEFF${source.replaceAll('\n', '\r\n')}`,
    );

    expect(content).toEqual(createFixtureContent());
  });

  it.each(["Say 'it's late'", '“Say ‘it’s late’”'])(
    'reads the label %s with typographic quotes',
    label => {
      const {pills} = loadEditedQuestions(source =>
        source.replace(FIRST_LABEL, label),
      );

      expect(pills[0]?.sets[0]?.questions[0]?.choices[0]?.label).toBe(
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
      mistake: 'a blocked term',
      from: FIRST_LABEL,
      to: 'Buy shares',
      expected: `${FIRST_CHOICE}.label: contains the blocked term "buy shares"`,
    },
    {
      mistake: 'a duplicate id',
      from: 'id: love-1-q1-b',
      to: 'id: love-1-q1-a',
      expected: `"love-1-q1-a" is already used in ${FIRST_CHOICE}.id`,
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
    expect(() =>
      loadEditedQuestions(source => source.replace(from, to)),
    ).toThrow(expected);
  });

  it('rejects a file that is not UTF-8', () => {
    expect(() =>
      loadEditedQuestions(source =>
        Buffer.from(source.replace(FIRST_LABEL, 'Café'), 'latin1'),
      ),
    ).toThrow('questions/love.yaml: file is not saved as UTF-8');
  });

  it('rejects a seed that lacks a pill', () => {
    const seed = writeFixtureSeed();
    seed.removeFile('questions/mind.yaml');

    expect(() => loadContent(seed.directory)).toThrow(
      'questions/mind.yaml: file is missing',
    );
  });

  it('rejects a set in which a trait rarely ranks first', () => {
    const content = createFixtureContent();
    for (const question of content.pills[0]!.sets[0]!.questions) {
      question.choices = question.choices.filter(
        ({traits}) => traits[0] !== 'bold',
      );
    }

    expect(() => loadContent(writeFixtureSeed(content).directory)).toThrow(
      'sets[love-1]: bold ranks first in',
    );
  });

  it('reports every missing file in one error', () => {
    const seed = writeFixtureSeed();
    seed.removeFile('illustrations/love/love-1-q1-scene.svg');
    seed.removeFile('templates/cards/mind.yaml');

    expect(() => loadContent(seed.directory)).toThrow(
      'illustrations/love/love-1-q1-scene.svg: file is missing\ntemplates/cards/mind.yaml: file is missing',
    );
  });
});
