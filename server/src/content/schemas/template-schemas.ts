import {z} from 'zod';
import {PILL_IDS, SET_INDEXES} from '../pills.ts';
import {getLaterTraits, getOtherTraits, TRAITS} from '../traits.ts';
import {
  createLineSchema,
  createParagraphSchema,
  createSetListSchema,
  createTraitRecordSchema,
  createTraitSubsetSchema,
  identifierSchema,
} from './field-schemas.ts';

const portraitSentencesSchema = z
  .array(createLineSchema(110))
  .length(SET_INDEXES.length);

export const cardTemplatesSchema = createTraitRecordSchema(trait =>
  z.strictObject({
    titles: createTraitSubsetSchema(getOtherTraits(trait), () =>
      createLineSchema(40),
    ),
    firstSentences: portraitSentencesSchema,
    secondSentences: portraitSentencesSchema,
  }),
);

export const guideTemplatesSchema = z.strictObject({
  sets: createSetListSchema(
    z.strictObject({
      index: z.int(),
      traits: createTraitRecordSchema(() =>
        z.strictObject({
          strength: createParagraphSchema(45, 56),
          blindSpot: createParagraphSchema(40, 50),
          tryThisMonth: createParagraphSchema(45, 60),
          question: createParagraphSchema(11, 18),
        }),
      ),
    }),
  ),
});

export const chapterTemplatesSchema = createTraitRecordSchema(trait =>
  z.strictObject({
    title: createLineSchema(32),
    opening: createParagraphSchema(80, 100),
    firstTraitParagraphs: z.tuple([
      createParagraphSchema(85, 105),
      createParagraphSchema(85, 105),
    ]),
    secondTraitParagraphs: z.tuple([
      createParagraphSchema(65, 85),
      createParagraphSchema(65, 85),
    ]),
    pairParagraphs: createTraitSubsetSchema(getOtherTraits(trait), () =>
      createParagraphSchema(45, 65),
    ),
    thirdTraitParagraph: createParagraphSchema(80, 100),
    blindSpotParagraph: createParagraphSchema(85, 105),
    closing: createParagraphSchema(65, 85),
  }),
);

export const introductionTemplatesSchema = z.strictObject({
  openingsByChapterCount: z
    .array(createParagraphSchema(50, 65))
    .length(PILL_IDS.length),
  recurringTraitParagraphs: createTraitRecordSchema(() =>
    createParagraphSchema(65, 85),
  ),
  singleTraitParagraphs: createTraitRecordSchema(() =>
    createParagraphSchema(65, 85),
  ),
  pillSentences: z.record(
    z.enum(PILL_IDS),
    createTraitRecordSchema(() => createParagraphSchema(14, 24)),
  ),
  // Each unordered pair is stored under its earlier trait, so the last trait has no key.
  contrastParagraphs: createTraitSubsetSchema(TRAITS.slice(0, -1), trait =>
    createTraitSubsetSchema(getLaterTraits(trait), () =>
      createParagraphSchema(45, 60),
    ),
  ),
  closings: createTraitRecordSchema(() => createParagraphSchema(35, 50)),
});

export const capsuleEntrySchema = z.strictObject({
  id: identifierSchema,
  insight: createLineSchema(160),
  task: createLineSchema(120),
});

export const rainbowEntrySchema = z.strictObject({
  id: identifierSchema,
  theme: createLineSchema(28),
  morning: createParagraphSchema(40, 70),
  midday: createParagraphSchema(40, 70),
  evening: createParagraphSchema(40, 70),
});

export type CardTemplates = z.infer<typeof cardTemplatesSchema>;
export type GuideTemplates = z.infer<typeof guideTemplatesSchema>;
export type ChapterTemplates = z.infer<typeof chapterTemplatesSchema>;
export type IntroductionTemplates = z.infer<typeof introductionTemplatesSchema>;
export type CapsuleEntry = z.infer<typeof capsuleEntrySchema>;
export type RainbowEntry = z.infer<typeof rainbowEntrySchema>;
