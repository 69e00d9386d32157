import {z} from '@hono/zod-openapi';
import {localDateSchema} from '../../http/contract.ts';
import {dailyProvenanceSchema} from '../daily/schemas.ts';

export const capsuleSchema = z
  .object({
    id: z.uuid(),
    date: localDateSchema,
    insight: z.string(),
    task: z.string(),
    done: z.boolean(),
    ...dailyProvenanceSchema.shape,
  })
  .openapi('Capsule');

export const capsuleUpdateSchema = z
  .object({done: z.boolean()})
  .openapi('CapsuleUpdate');

export const capsuleQuerySchema = z.object({
  cursor: localDateSchema
    .refine(date => Date.parse(date) >= 0, 'Expected a date after 1970')
    .optional()
    .describe('nextCursor of the previous page.'),
});

export const capsulePageSchema = z
  .object({capsules: z.array(capsuleSchema), nextCursor: z.string().nullable()})
  .openapi('CapsulePage');

export const capsuleSummarySchema = z
  .object({
    state: z.enum(['available', 'opened', 'locked']),
    remainingCount: z
      .int()
      .nullable()
      .describe('Free capsules left this week. Null for a paid user.'),
    nextFreeDate: localDateSchema
      .nullable()
      .describe('The next Monday, once no free capsule is left.'),
    today: z.union([capsuleSchema, z.null()]),
  })
  .openapi('CapsuleSummary');

export type Capsule = z.infer<typeof capsuleSchema>;
export type CapsulePage = z.infer<typeof capsulePageSchema>;
export type CapsuleSummary = z.infer<typeof capsuleSummarySchema>;
