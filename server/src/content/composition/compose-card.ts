import {resolveAnswers, type PlayedSet} from '../answers.ts';
import type {PillId} from '../pills.ts';
import {requireValue} from '../require-value.ts';
import type {Templates} from '../seed-content.ts';
import {getTopTraits} from '../trait-ranking.ts';

export interface CardText {
  title: string;
  portrait: string;
}

export function composeCard(
  templates: Templates,
  pillId: PillId,
  playedSet: PlayedSet,
): CardText {
  const {cards} = templates.pills[pillId];
  const [first, second] = getTopTraits(resolveAnswers(playedSet));
  const {index} = playedSet.set;

  return {
    title: requireValue(
      cards[first].titles[second],
      `card title for ${first} and ${second}`,
    ),
    portrait: [cards[first].firstSentences, cards[second].secondSentences]
      .map(sentences =>
        requireValue(sentences[index - 1], `card sentence for set ${index}`),
      )
      .join(' '),
  };
}
