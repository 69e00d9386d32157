import {z} from '@hono/zod-openapi';

const audioKindSchema = z
  .enum(['guide', 'chapter', 'introduction', 'rainbow'])
  .openapi('AudioKind');

export const audioParamsSchema = z.object({
  kind: audioKindSchema,
  contentId: z.uuid().toLowerCase(),
});

export const audioQuerySchema = z.object({
  revision: z.string().describe('The hash of the text, as given in audioUrl.'),
});

export type AudioKind = z.infer<typeof audioKindSchema>;
