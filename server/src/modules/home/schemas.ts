import {z} from '@hono/zod-openapi';
import {localDateSchema, timestampSchema} from '../../http/contract.ts';
import {capsuleSummarySchema} from '../capsules/schemas.ts';
import {accessSchema, entitlementSchema} from '../entitlements/schemas.ts';
import {pillIdSchema, setIndexSchema, traitSchema} from '../pills/schemas.ts';
import {rainbowSummarySchema} from '../rainbow/schemas.ts';
import {userSchema} from '../users/schemas.ts';

const setResultSchema = z
  .object({
    attemptId: z.uuid(),
    setIndex: setIndexSchema,
    title: z.string(),
    traits: z.array(traitSchema),
    submittedAt: timestampSchema,
  })
  .openapi('SetResult');

const unfinishedAttemptSchema = z
  .object({
    attemptId: z.uuid(),
    setIndex: setIndexSchema,
    status: z.enum(['submitted', 'failed']),
  })
  .openapi('UnfinishedAttempt');

const pillProgressSchema = z
  .object({
    id: pillIdSchema,
    completedSetCount: z.int(),
    newestResult: z.union([setResultSchema, z.null()]),
    setResults: z
      .array(setResultSchema)
      .describe('The newest result of each played set, by set index.'),
    unfinishedAttempts: z
      .array(unfinishedAttemptSchema)
      .describe('The newest attempt of each set, where it has no card yet.'),
  })
  .openapi('PillProgress');

export const homeSchema = z
  .object({
    user: userSchema,
    date: localDateSchema,
    dateEndsAt: timestampSchema,
    access: accessSchema,
    entitlements: z.array(entitlementSchema),
    pills: z.array(pillProgressSchema),
    capsule: capsuleSummarySchema,
    rainbow: rainbowSummarySchema,
  })
  .openapi('Home');

export type PillProgress = z.infer<typeof pillProgressSchema>;
export type Home = z.infer<typeof homeSchema>;
