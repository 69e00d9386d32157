import {z} from '@hono/zod-openapi';
import {
  contentSourceSchema,
  generationStatusSchema,
} from '../../generation/schemas.ts';
import {traitSchema} from '../pills/schemas.ts';

const strengthEvidenceSchema = z
  .object({trait: traitSchema, choiceLabel: z.string()})
  .openapi('StrengthEvidence');

const guideSchema = z
  .object({
    id: z.uuid(),
    attemptId: z.uuid(),
    strengths: z.array(z.string()),
    strengthEvidence: z
      .array(strengthEvidenceSchema)
      .describe('The trait and choice behind the strength at the same index.'),
    blindSpots: z.array(z.string()),
    tryThisMonth: z.string(),
    questions: z.array(z.string()),
    audioUrl: z
      .string()
      .describe('Relative to the API origin. Changes with the text.'),
    source: contentSourceSchema,
  })
  .openapi('Guide');

export const guideResultSchema = z
  .object({
    status: generationStatusSchema,
    guide: z.union([guideSchema, z.null()]),
  })
  .openapi('GuideResult');

export type Guide = z.infer<typeof guideSchema>;
export type GuideResult = z.infer<typeof guideResultSchema>;
