import type {AudioText, AudioTextResolver} from '../audio/audio-text.ts';
import {getAttemptWithGuide} from './queries.ts';
import type {StoredGuide} from './tables.ts';

export function getGuideAudioText(guide: StoredGuide): AudioText {
  return [
    'Strengths.',
    ...guide.strengthEvidence.map(
      ({choiceLabel}, index) =>
        `You chose: ${choiceLabel}. ${guide.strengths[index]}`,
    ),
    'Blind spots.',
    ...guide.blindSpots,
    'Try this month.',
    guide.tryThisMonth,
    'Questions to sit with.',
    ...guide.questions,
  ];
}

export const resolveGuideAudioTexts: AudioTextResolver = async (
  {database},
  userContext,
  guideId,
) => {
  const {guide} = await getAttemptWithGuide(database, userContext, guideId);
  return guide?.content ? [getGuideAudioText(guide.content)] : [];
};
