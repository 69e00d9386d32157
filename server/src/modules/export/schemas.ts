import {z} from '@hono/zod-openapi';
import {localDateSchema, timestampSchema} from '../../http/contract.ts';
import {attemptSchema, explanationSchema} from '../attempts/schemas.ts';
import {exportedBookSchema} from '../book/schemas.ts';
import {capsuleSchema} from '../capsules/schemas.ts';
import {dailyProvenanceSchema} from '../daily/schemas.ts';
import {entitlementSchema} from '../entitlements/schemas.ts';
import {guideResultSchema} from '../guides/schemas.ts';
import {rainbowParamsSchema} from '../rainbow/schemas.ts';
import {reportSubmissionSchema} from '../reports/schemas.ts';
import {userSchema} from '../users/schemas.ts';

const exportedAttemptSchema = z.object({
  ...attemptSchema.shape,
  startedAt: timestampSchema,
  answers: explanationSchema.shape.scenes,
  traitScores: explanationSchema.shape.traitScores,
  guide: guideResultSchema.shape.guide.describe(
    'Null while the guide is locked or has not been written.',
  ),
});

const exportedRainbowPartSchema = z.object({
  date: localDateSchema,
  slot: rainbowParamsSchema.shape.slot,
  theme: z.string(),
  text: z.string(),
  ...dailyProvenanceSchema.shape,
});

const exportedReportSchema = z.object({
  ...reportSubmissionSchema.shape,
  createdAt: timestampSchema,
});

/** Not a named component, because the app would bundle a schema that it never reads. */
export const userExportSchema = z.object({
  exportedAt: timestampSchema,
  user: userSchema,
  consent: z.object({
    confirmedAt: timestampSchema.nullable(),
    provider: z.string().nullable(),
  }),
  entitlements: z.array(entitlementSchema),
  attempts: z.array(exportedAttemptSchema),
  book: exportedBookSchema,
  capsules: z.array(capsuleSchema),
  rainbowParts: z.array(exportedRainbowPartSchema),
  reports: z.array(exportedReportSchema),
});

export type UserExport = z.infer<typeof userExportSchema>;
