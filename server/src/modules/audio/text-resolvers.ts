import {resolveGuideAudioTexts} from '../guides/audio-text.ts';
import type {AudioTextResolver} from './audio-text.ts';
import type {AudioKind} from './schemas.ts';

export const audioTextResolvers: Partial<Record<AudioKind, AudioTextResolver>> =
  {
    guide: resolveGuideAudioTexts,
  };
