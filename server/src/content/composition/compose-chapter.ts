import {
  resolveAnswers,
  type PlayedSet,
  type ResolvedAnswer,
} from '../answers.ts';
import type {PillId} from '../pills.ts';
import {requireValue} from '../require-value.ts';
import type {Choice} from '../schemas/question-schemas.ts';
import type {Templates} from '../seed-content.ts';
import {
  findChoicesWithTrait,
  pairTraitsWithChoices,
} from '../trait-evidence.ts';

export interface ChapterText {
  title: string;
  paragraphs: string[];
}

function prependRecollection(
  choice: Choice | undefined,
  paragraph: string,
): string {
  return choice ? `${choice.recollection} ${paragraph}` : paragraph;
}

/** Joins the answers of several sets in set order, whatever order they were played in. */
export function resolveChapterAnswers(
  playedSets: readonly PlayedSet[],
): ResolvedAnswer[] {
  return playedSets
    .toSorted((a, b) => a.set.index - b.set.index)
    .flatMap(resolveAnswers);
}

/** `playedSets` holds the newest result of each played set of the pill. */
export function composeChapter(
  templates: Templates,
  pillId: PillId,
  playedSets: readonly PlayedSet[],
): ChapterText {
  const {chapters} = templates.pills[pillId];
  const answers = resolveChapterAnswers(playedSets);
  const [first, second, third] = pairTraitsWithChoices(answers);

  const unpairedChoices = answers
    .map(({choice}) => choice)
    .filter(
      choice => ![first.choice, second.choice, third.choice].includes(choice),
    );
  const firstExtraChoice = findChoicesWithTrait(
    unpairedChoices,
    first.trait,
  ).at(0);
  const secondExtraChoice = findChoicesWithTrait(
    unpairedChoices,
    second.trait,
  ).find(choice => choice !== firstExtraChoice);

  const firstTexts = chapters[first.trait];
  const {secondTraitParagraphs} = chapters[second.trait];
  const {thirdTraitParagraph} = chapters[third.trait];

  return {
    title: firstTexts.title,
    paragraphs: [
      firstTexts.opening,
      prependRecollection(first.choice, firstTexts.firstTraitParagraphs[0]),
      prependRecollection(firstExtraChoice, firstTexts.firstTraitParagraphs[1]),
      prependRecollection(second.choice, secondTraitParagraphs[0]),
      prependRecollection(secondExtraChoice, secondTraitParagraphs[1]),
      requireValue(
        firstTexts.pairParagraphs[second.trait],
        `chapter paragraph for ${first.trait} and ${second.trait}`,
      ),
      prependRecollection(third.choice, thirdTraitParagraph),
      firstTexts.blindSpotParagraph,
      firstTexts.closing,
    ],
  };
}
