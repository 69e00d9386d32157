import {z} from '@hono/zod-openapi';
import {localDateSchema, timestampSchema} from '../../http/contract.ts';
import {accessSchema, entitlementSchema} from '../entitlements/schemas.ts';
import {pillIdSchema, setIndexSchema, traitSchema} from '../pills/schemas.ts';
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

const pillProgressSchema = z
  .object({
    id: pillIdSchema,
    completedSetCount: z.int(),
    newestResult: z.union([setResultSchema, z.null()]),
    setResults: z
      .array(setResultSchema)
      .describe('The newest result of each played set, by set index.'),
  })
  .openapi('PillProgress');

export const homeSchema = z
  .object({
    user: userSchema,
    date: localDateSchema,
    access: accessSchema,
    entitlements: z.array(entitlementSchema),
    pills: z.array(pillProgressSchema),
  })
  .openapi('Home');

export type SetResult = z.infer<typeof setResultSchema>;
export type PillProgress = z.infer<typeof pillProgressSchema>;
export type Home = z.infer<typeof homeSchema>;
