import {z} from 'zod';
import type {
  CapsuleEntry,
  CardText,
  ChapterText,
  GuideText,
  RainbowEntry,
} from '../content/index.ts';
import {normalizeText} from '../content/text.ts';

export interface OutputByKind {
  card: CardText;
  guide: GuideText;
  chapter: ChapterText;
  capsule: Omit<CapsuleEntry, 'id'>;
  rainbow: Omit<RainbowEntry, 'id'>;
}

export type ContentKind = keyof OutputByKind;

// PostgreSQL rejects NUL in text, and unpaired surrogates in jsonb.
const UNSTORABLE_CHARACTER_PATTERN = /[\p{Control}\p{Surrogate}]/u;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .min(1)
    .max(maxLength)
    .refine(
      text => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'contains a control character or an unpaired surrogate',
    );
}

export const outputSchemas: {
  [Kind in ContentKind]: z.ZodType<OutputByKind[Kind]>;
} = {
  card: z.object({
    title: createTextSchema(40),
    portrait: createTextSchema(280),
  }),
  guide: z.object({
    strengths: z.array(createTextSchema(500)).length(3),
    blindSpots: z.array(createTextSchema(500)).length(2),
    tryThisMonth: createTextSchema(500),
    questions: z.array(createTextSchema(200)).length(3),
  }),
  chapter: z.object({
    title: createTextSchema(40),
    paragraphs: z.array(createTextSchema(1100)).min(6).max(10),
  }),
  capsule: z.object({
    insight: createTextSchema(160),
    task: createTextSchema(120),
  }),
  rainbow: z.object({
    theme: createTextSchema(28),
    morning: createTextSchema(560),
    midday: createTextSchema(560),
    evening: createTextSchema(560),
  }),
};
