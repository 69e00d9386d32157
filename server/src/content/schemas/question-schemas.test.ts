import {describe, expect, it} from 'vitest';
import {createFixtureSet} from '../../../test/fixture-content.ts';
import type {Trait} from '../traits.ts';
import {questionsFileSchema} from './question-schemas.ts';

/** Tags the last choice of every question with `traits`. */
function getIssueMessages(traits: [Trait, Trait]) {
  const sets = [1, 2, 3].map(index => createFixtureSet('love', index));
  const lastChoices = sets.flatMap(set =>
    set.questions.flatMap(({choices}) => choices.slice(-1)),
  );
  for (const choice of lastChoices) {
    choice.traits = traits;
  }
  return questionsFileSchema
    .safeParse({sets})
    .error?.issues.map(({message}) => message);
}

describe('questionsFileSchema', () => {
  it('accepts a question with three choices', () => {
    const sets = [1, 2, 3].map(index => createFixtureSet('love', index));
    sets[0]?.questions[0]?.choices.pop();

    expect(questionsFileSchema.parse({sets})).toEqual({sets});
  });

  it('rejects a choice with the same tag twice', () => {
    expect(getIssueMessages(['tender', 'tender'])).toContain(
      'has the same trait twice',
    );
  });

  it('rejects two choices of a question with the same first tag', () => {
    expect(getIssueMessages(['steady', 'tender'])).toContain(
      'two choices have the same first trait',
    );
  });

  it('rejects a set that can be answered with only two traits', () => {
    expect(getIssueMessages(['tender', 'generous'])).toContain(
      'every question has a choice tagged generous and tender, so a result can lack a third trait',
    );
  });
});
