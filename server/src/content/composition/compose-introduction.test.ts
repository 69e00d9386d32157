import {describe, expect, it} from 'vitest';
import {
  createFixtureContent,
  removePadding,
} from '../../../test/fixture-content.ts';
import {PILL_IDS} from '../pills.ts';
import {composeIntroduction, type PillResult} from './compose-introduction.ts';

const {templates} = createFixtureContent();

function composeParagraphs(results: PillResult[]) {
  return composeIntroduction(templates, results).map(removePadding);
}

describe('composeIntroduction', () => {
  it('contrasts the first and second trait of a single pill', () => {
    expect(
      composeParagraphs([
        {pillId: 'love', traits: ['tender', 'bold', 'steady']},
      ]),
    ).toEqual([
      'Opening 1.',
      'Single tender.',
      'Sentence love tender.',
      'Contrast bold tender.',
      'Closing tender.',
    ]);
  });

  it('contrasts the recurring trait with the first trait of another pill', () => {
    const paragraphs = composeParagraphs([
      {pillId: 'love', traits: ['tender', 'bold', 'steady']},
      {pillId: 'mind', traits: ['playful', 'tender', 'bold']},
    ]);

    expect(paragraphs).toEqual([
      'Opening 2.',
      'Recurring tender.',
      'Sentence love tender. Sentence mind playful.',
      'Contrast tender playful.',
      'Closing tender.',
    ]);
  });

  it('mentions the five pills completed last', () => {
    const paragraphs = composeParagraphs(
      PILL_IDS.map(pillId => ({pillId, traits: ['bold', 'tender', 'steady']})),
    );

    expect(paragraphs[2]).toBe(
      'Sentence mind bold. Sentence friendship bold. Sentence family bold. Sentence purpose bold. Sentence creativity bold.',
    );
  });
});
