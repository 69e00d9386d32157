import {z} from 'zod';
import {SET_INDEXES} from '../pills.ts';
import {countWords, normalizeText} from '../text.ts';
import {mapTraits, type Trait} from '../traits.ts';

export const identifierSchema = z
  .string()
  .max(80)
  .regex(
    /^[a-z0-9]+(-[a-z0-9]+)*$/,
    'expected lower-case letters and digits joined by hyphens',
  );

const textSchema = z.string().overwrite(normalizeText).min(1, 'is empty');

export function createLineSchema(maxLength: number): z.ZodString {
  return textSchema.superRefine((text, context) => {
    if (text.length > maxLength) {
      context.addIssue(
        `has ${text.length} characters, expected at most ${maxLength}`,
      );
    }
  });
}

export function createParagraphSchema(
  minWordCount: number,
  maxWordCount: number,
): z.ZodString {
  return textSchema.superRefine((text, context) => {
    const wordCount = countWords(text);
    if (wordCount < minWordCount || wordCount > maxWordCount) {
      context.addIssue(
        `has ${wordCount} words, expected ${minWordCount}–${maxWordCount}`,
      );
    }
  });
}

/** An object with one key per trait. */
export function createTraitRecordSchema<Value>(
  createValueSchema: (trait: Trait) => z.ZodType<Value>,
): z.ZodType<Record<Trait, Value>> {
  return z.strictObject(mapTraits(createValueSchema));
}

/** An object whose keys are exactly `traits`. */
export function createTraitSubsetSchema<Value>(
  traits: readonly Trait[],
  createValueSchema: (trait: Trait) => z.ZodType<Value>,
): z.ZodType<Partial<Record<Trait, Value>>> {
  return z.strictObject(
    Object.fromEntries(traits.map(trait => [trait, createValueSchema(trait)])),
  );
}

/** An array with one item per set, in index order. */
export function createSetListSchema<Item extends {index: number}>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Item[]> {
  return z.array(itemSchema).superRefine((items, context) => {
    const actualIndexes = items.map(item => item.index).join(', ');
    const expectedIndexes = SET_INDEXES.join(', ');
    if (actualIndexes !== expectedIndexes) {
      context.addIssue(
        `has set indexes [${actualIndexes}], expected [${expectedIndexes}]`,
      );
    }
  });
}
