import {z} from '@hono/zod-openapi';
import {RAINBOW_SLOTS} from '../../content/index.ts';
import {localDateSchema} from '../../http/contract.ts';
import {dailyProvenanceSchema} from '../daily/schemas.ts';

const rainbowSlotSchema = z.enum(RAINBOW_SLOTS).openapi('RainbowSlot');

export const rainbowParamsSchema = z.object({slot: rainbowSlotSchema});

export const rainbowQuerySchema = z.object({
  useFreeSlot: z
    .enum(['true', 'false'])
    .default('true')
    .describe('With false, nothing opens for a free user.'),
});

export const rainbowSummarySchema = z
  .object({
    freeSlot: z.union([rainbowSlotSchema, z.null()]),
    openedSlots: z.array(rainbowSlotSchema),
    lockedSlots: z.array(rainbowSlotSchema),
  })
  .openapi('RainbowSummary');

const rainbowPartSchema = z
  .object({
    slot: rainbowSlotSchema,
    contentId: z.uuid(),
    date: localDateSchema.describe(
      'The previous date for an Evening that is still shown after midnight.',
    ),
    theme: z.string(),
    audioUrl: z.string(),
    isFree: z.boolean(),
    ...dailyProvenanceSchema.shape,
  })
  .openapi('RainbowPart');

const partTextSchema = z.string().nullable().describe('Null until opened.');

export const rainbowDaySchema = z
  .object({
    date: localDateSchema,
    morning: partTextSchema,
    midday: partTextSchema,
    evening: partTextSchema,
    ...rainbowSummarySchema.shape,
    parts: z.array(rainbowPartSchema).describe('Details of each opened slot.'),
  })
  .openapi('RainbowDay');

export type RainbowSummary = z.infer<typeof rainbowSummarySchema>;
export type RainbowDay = z.infer<typeof rainbowDaySchema>;
