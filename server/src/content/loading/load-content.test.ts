import {describe, expect, it} from 'vitest';
import {createFixtureContent} from '../../../test/fixture-content.ts';
import {writeFixtureSeed} from '../../../test/fixture-seed.ts';
import {loadContent} from './load-content.ts';

const FIRST_LABEL = 'Label love-1-q1-a';
const FIRST_CHOICE =
  'questions/love.yaml: sets[love-1].questions[love-1-q1].choices[love-1-q1-a]';

function loadEditedQuestions(edit: (source: string) => string) {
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

  it.each([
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
  ])('names the entry and cause of $mistake', ({from, to, expected}) => {
    expect(() =>
      loadEditedQuestions(source => source.replace(from, to)),
    ).toThrow(expected);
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
