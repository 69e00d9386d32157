import {z} from '@hono/zod-openapi';
import {contentSourceSchema} from '../../generation/schemas.ts';
import {pillIdSchema, traitSchema} from '../pills/schemas.ts';

const dailyBasisSchema = z
  .object({pillId: pillIdSchema, trait: traitSchema, choiceLabel: z.string()})
  .openapi('DailyBasis');

export const dailyProvenanceSchema = z.object({
  source: contentSourceSchema,
  basis: z
    .union([dailyBasisSchema, z.null()])
    .describe('The choice that the text draws on. Null for general text.'),
});

export type DailyBasis = z.infer<typeof dailyBasisSchema>;
export type DailyProvenance = z.infer<typeof dailyProvenanceSchema>;
