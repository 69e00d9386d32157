import type {PillId} from '../pills.ts';
import {requireValue} from '../require-value.ts';
import type {Templates} from '../seed-content.ts';
import {rankTraitsAcrossPills} from '../trait-ranking.ts';
import type {TopTraits} from '../traits.ts';

export interface PillResult {
  pillId: PillId;
  traits: TopTraits;
}

const MAX_PILL_SENTENCE_COUNT = 5;

/**
 * Returns the paragraphs of the book's introduction. `results` has one item
 * per completed pill, at least one, in order of completion.
 */
export function composeIntroduction(
  {introduction}: Templates,
  results: readonly PillResult[],
): string[] {
  const rankedTraits = rankTraitsAcrossPills(results.map(({traits}) => traits));
  const leadingTrait = requireValue(rankedTraits[0], 'completed pill');
  const otherTraits = rankedTraits.slice(1);
  const firstTraits = results.map(({traits}) => traits[0]);
  const contrastTrait = requireValue(
    otherTraits.find(trait => firstTraits.includes(trait)) ?? otherTraits[0],
    'contrast trait',
  );
  const isRecurring =
    results.filter(({traits}) => traits.includes(leadingTrait)).length > 1;

  return [
    requireValue(
      introduction.openingsByChapterCount[results.length - 1],
      `opening for ${results.length} chapters`,
    ),
    isRecurring
      ? introduction.recurringTraitParagraphs[leadingTrait]
      : introduction.singleTraitParagraphs[leadingTrait],
    results
      .slice(-MAX_PILL_SENTENCE_COUNT)
      .map(({pillId, traits}) => introduction.pillSentences[pillId][traits[0]])
      .join(' '),
    requireValue(
      introduction.contrastParagraphs[leadingTrait]?.[contrastTrait] ??
        introduction.contrastParagraphs[contrastTrait]?.[leadingTrait],
      `contrast paragraph for ${leadingTrait} and ${contrastTrait}`,
    ),
    introduction.closings[leadingTrait],
  ];
}
