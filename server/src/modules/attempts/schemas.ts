import {z} from '@hono/zod-openapi';
import {contentSourceSchema} from '../../generation/schemas.ts';
import {deviceTimestampSchema, timestampSchema} from '../../http/contract.ts';
import {pillIdSchema, setIndexSchema, traitSchema} from '../pills/schemas.ts';

const answerSchema = z
  .object({questionId: z.string().max(200), choiceId: z.string().max(200)})
  .openapi('Answer');

export const attemptSubmissionSchema = z
  .object({
    pillId: pillIdSchema,
    setIndex: setIndexSchema,
    setRevision: z.int32().min(1),
    answers: z.array(answerSchema).max(50),
    startedAt: deviceTimestampSchema,
    submittedAt: deviceTimestampSchema,
  })
  .openapi('AttemptSubmission');

const resultCardSchema = z
  .object({
    id: z.uuid(),
    attemptId: z.uuid(),
    title: z.string(),
    portrait: z.string(),
    traits: z.array(traitSchema).describe('The top three traits, ranked.'),
    imageKey: z.string(),
    source: contentSourceSchema,
    createdAt: timestampSchema,
  })
  .openapi('ResultCard');

export const attemptSchema = z
  .object({
    id: z.uuid(),
    pillId: pillIdSchema,
    setIndex: setIndexSchema,
    submittedAt: timestampSchema,
    status: z
      .enum(['submitted', 'generated', 'failed'])
      .openapi('AttemptStatus'),
    card: z.union([resultCardSchema, z.null()]),
  })
  .openapi('Attempt');

export const attemptQuerySchema = z.object({
  pillId: pillIdSchema,
  cursor: z.uuid().optional().describe('nextCursor of the previous page.'),
});

export const attemptPageSchema = z
  .object({attempts: z.array(attemptSchema), nextCursor: z.string().nullable()})
  .openapi('AttemptPage');

const sceneExplanationSchema = z
  .object({
    questionId: z.string(),
    scenario: z.string(),
    imageKey: z.string(),
    symbolism: z.string(),
    choiceLabel: z.string(),
    interpretation: z.string(),
    traits: z.array(traitSchema),
  })
  .openapi('SceneExplanation');

const traitScoreSchema = z
  .object({trait: traitSchema, score: z.int()})
  .openapi('TraitScore');

const attemptComparisonSchema = z
  .object({
    previousAttemptId: z.uuid(),
    previousTitle: z.string(),
    previousSubmittedAt: timestampSchema,
    changedAnswerCount: z.int(),
    addedTraits: z.array(traitSchema),
    removedTraits: z.array(traitSchema),
  })
  .openapi('AttemptComparison');

export const explanationSchema = z
  .object({
    scenes: z.array(sceneExplanationSchema),
    traitScores: z.array(traitScoreSchema).describe('Highest rank first.'),
    comparison: z.union([attemptComparisonSchema, z.null()]),
  })
  .openapi('Explanation');

export type AttemptSubmission = z.infer<typeof attemptSubmissionSchema>;
export type Attempt = z.infer<typeof attemptSchema>;
export type AttemptQuery = z.infer<typeof attemptQuerySchema>;
export type AttemptComparison = z.infer<typeof attemptComparisonSchema>;
export type Explanation = z.infer<typeof explanationSchema>;
