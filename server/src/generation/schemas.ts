import {z} from '@hono/zod-openapi';

export const contentSourceSchema = z
  .enum(['ai', 'template'])
  .openapi('ContentSource');

export const generationStatusSchema = z
  .enum(['pending', 'generated', 'failed'])
  .openapi('GenerationStatus');

export type ContentSource = z.infer<typeof contentSourceSchema>;
export type GenerationStatus = z.infer<typeof generationStatusSchema>;
