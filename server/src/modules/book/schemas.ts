import {z} from '@hono/zod-openapi';
import {
  contentSourceSchema,
  generationStatusSchema,
} from '../../generation/schemas.ts';
import {timestampSchema} from '../../http/contract.ts';
import {pillIdSchema} from '../pills/schemas.ts';

export const PARAGRAPH_SEPARATOR = '\n\n';

const bodySchema = z
  .string()
  .describe('Paragraphs, separated by a blank line.');
const countSchema = z.int().min(0).max(1_000_000);

const chapterSchema = z
  .object({
    id: z.uuid(),
    pillId: pillIdSchema,
    order: z.int(),
    completedAt: timestampSchema,
    title: z.string().nullable().describe('Null while the book is locked.'),
    imageKey: z.string(),
    status: z
      .enum(['locked', ...generationStatusSchema.options])
      .describe('A pending or failed rewrite keeps the previous body.')
      .openapi('ChapterStatus'),
    isRewriteOffered: z.boolean(),
    revision: z.int().describe('Incremented by each rewrite.'),
    wordCount: z
      .int()
      .nullable()
      .describe('Null while the chapter has no readable body.'),
    audioUrl: z.string().nullable(),
    source: z.union([contentSourceSchema, z.null()]),
    generatedAt: timestampSchema.nullable(),
  })
  .openapi('Chapter');

export const chapterBodySchema = z
  .object({id: z.uuid(), body: bodySchema})
  .openapi('ChapterBody');

const introductionSchema = z
  .object({body: bodySchema, audioUrl: z.string()})
  .openapi('Introduction');

export const readingStateSchema = z
  .object({
    chapterId: z
      .uuid()
      .toLowerCase()
      .nullable()
      .describe('Null in the introduction.'),
    revision: countSchema.describe(
      'The revision of the chapter that was read.',
    ),
    position: countSchema.describe(
      'Independent of layout: 0 is the title page, and n is the nth character of the body.',
    ),
    page: countSchema.describe(
      'In the layout that was read. 0 is the title page.',
    ),
    pageCount: countSchema,
    readAt: timestampSchema,
  })
  .openapi('ReadingState');

export const bookSchema = z
  .object({
    introduction: z
      .union([introductionSchema, z.null()])
      .describe('Null while the book is locked or has no chapter.'),
    chapters: z.array(chapterSchema),
    readingState: z.union([readingStateSchema, z.null()]),
  })
  .openapi('Book');

export const exportedBookSchema = z.object({
  ...bookSchema.shape,
  chapters: z.array(
    z.object({...chapterSchema.shape, body: bodySchema.nullable()}),
  ),
});

export type ExportedBook = z.infer<typeof exportedBookSchema>;
export type Book = z.infer<typeof bookSchema>;
export type Chapter = z.infer<typeof chapterSchema>;
export type ChapterBody = z.infer<typeof chapterBodySchema>;
export type Introduction = z.infer<typeof introductionSchema>;
export type ReadingState = z.infer<typeof readingStateSchema>;
