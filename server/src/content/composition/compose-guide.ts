import {resolveAnswers, type PlayedSet} from '../answers.ts';
import type {PillId} from '../pills.ts';
import {requireValue} from '../require-value.ts';
import type {Templates} from '../seed-content.ts';
import {getTopTraits} from '../trait-ranking.ts';

export interface GuideText {
  /** One per top trait, in rank order. */
  strengths: string[];
  blindSpots: string[];
  tryThisMonth: string;
  questions: string[];
}

export function composeGuide(
  templates: Templates,
  pillId: PillId,
  playedSet: PlayedSet,
): GuideText {
  const {guides} = templates.pills[pillId];
  const {traits: textsByTrait} = requireValue(
    guides.sets.find(({index}) => index === playedSet.set.index),
    `guide templates for set ${playedSet.set.index}`,
  );
  const topTraits = getTopTraits(resolveAnswers(playedSet));
  const [first, second] = topTraits;

  return {
    strengths: topTraits.map(trait => textsByTrait[trait].strength),
    blindSpots: [textsByTrait[first].blindSpot, textsByTrait[second].blindSpot],
    tryThisMonth: textsByTrait[first].tryThisMonth,
    questions: topTraits.map(trait => textsByTrait[trait].question),
  };
}
