import {z} from 'zod';
import {PILL_IDS} from '../pills.ts';
import {createLineSchema} from './field-schemas.ts';

const pillDefinitionSchema = z.strictObject({
  id: z.enum(PILL_IDS),
  title: createLineSchema(16),
  colour: z
    .string('expected a quoted colour such as "#E0426A"')
    .regex(/^#[0-9A-F]{6}$/i),
  order: z.int().min(1).max(PILL_IDS.length),
});

export const pillsFileSchema = z.strictObject({
  pills: z
    .array(pillDefinitionSchema)
    .length(PILL_IDS.length)
    .refine(
      pills => new Set(pills.map(pill => pill.id)).size === pills.length,
      'two pills have the same id',
    )
    .refine(
      pills => new Set(pills.map(pill => pill.order)).size === pills.length,
      'two pills have the same order',
    ),
});

export type PillDefinition = z.infer<typeof pillDefinitionSchema>;
