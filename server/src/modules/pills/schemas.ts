import {z} from '@hono/zod-openapi';
import {PILL_IDS, TRAITS} from '../../content/index.ts';

export const pillIdSchema = z.enum(PILL_IDS).openapi('PillId');
export const traitSchema = z.enum(TRAITS).openapi('Trait');
export const setIndexSchema = z.int().min(1).max(3);

const choiceSchema = z
  .object({id: z.string(), label: z.string(), traits: z.array(traitSchema)})
  .openapi('Choice');

const questionSchema = z
  .object({
    id: z.string(),
    scenario: z.string(),
    imageKey: z.string(),
    choices: z.array(choiceSchema),
  })
  .openapi('Question');

const questionSetSchema = z
  .object({
    id: z.string(),
    index: setIndexSchema,
    revision: z.int(),
    title: z.string(),
    coverImageKey: z.string(),
    questionCount: z.int(),
    questions: z
      .array(questionSchema)
      .describe('Empty when the set is locked.'),
  })
  .openapi('QuestionSet');

const pillSchema = z
  .object({
    id: pillIdSchema,
    title: z.string(),
    colour: z.string(),
    order: z.int(),
    sets: z.array(questionSetSchema),
  })
  .openapi('Pill');

export const pillListSchema = z
  .object({pills: z.array(pillSchema)})
  .openapi('PillList');

export const illustrationsSchema = z
  .object({
    illustrations: z
      .record(z.string(), z.string())
      .describe('SVG text by imageKey.'),
  })
  .openapi('Illustrations');

export type Pill = z.infer<typeof pillSchema>;
export type PillList = z.infer<typeof pillListSchema>;
export type Question = z.infer<typeof questionSchema>;
