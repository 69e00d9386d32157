import {
  resolveChapterAudioTexts,
  resolveIntroductionAudioTexts,
} from '../book/audio-text.ts';
import {resolveGuideAudioTexts} from '../guides/audio-text.ts';
import {resolveRainbowAudioTexts} from '../rainbow/audio-text.ts';
import type {AudioTextResolver} from './audio-text.ts';
import type {AudioKind} from './schemas.ts';

export const audioTextResolvers: Record<AudioKind, AudioTextResolver> = {
  guide: resolveGuideAudioTexts,
  chapter: resolveChapterAudioTexts,
  introduction: resolveIntroductionAudioTexts,
  rainbow: resolveRainbowAudioTexts,
};
