import type {RainbowSlot} from '../../content/index.ts';
import {ApiError} from '../../http/errors.ts';
import type {AudioText, AudioTextResolver} from '../audio/audio-text.ts';
import {selectRainbowDay} from './queries.ts';
import {getReadableSlots} from './summary.ts';
import type {RainbowRow} from './tables.ts';

export function getRainbowAudioText(
  {content}: RainbowRow,
  slot: RainbowSlot,
): AudioText {
  return [`${content.theme}.`, content[slot]];
}

export const resolveRainbowAudioTexts: AudioTextResolver = async (
  {database},
  {access, user},
  contentId,
) => {
  const [row] = await selectRainbowDay(database, {
    userId: user.id,
    contentId,
  });
  if (!row) {
    return [];
  }
  const slots = getReadableSlots(row, access.current.isPaid);
  if (slots.length === 0) {
    throw new ApiError('content_locked', `Rainbow day ${contentId} is locked.`);
  }
  return slots.map(slot => getRainbowAudioText(row, slot));
};
