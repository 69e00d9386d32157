import {z} from '@hono/zod-openapi';

export const reportSubmissionSchema = z
  .object({
    contentKind: z
      .enum(['card', 'guide', 'chapter', 'capsule', 'rainbow'])
      .openapi('ContentKind'),
    contentId: z.uuid(),
    reason: z
      .enum(['offensive', 'advice', 'inaccurate', 'other'])
      .openapi('ReportReason'),
  })
  .openapi('ReportSubmission');

export type ReportSubmission = z.infer<typeof reportSubmissionSchema>;
