import {z} from 'zod';
import {TRAITS} from '../traits.ts';
import {
  createLineSchema,
  createParagraphSchema,
  createSetListSchema,
  createTraitRecordSchema,
  identifierSchema,
} from './field-schemas.ts';

export const QUESTIONS_PER_SET = 6;
const MAX_TAG_COUNT = 3;

const choiceSchema = z.strictObject({
  id: identifierSchema,
  label: createLineSchema(60)
    .refine(label => !label.endsWith('.'), 'ends with a full stop')
    .refine(
      label => !/[“”„«»]/.test(label),
      'contains double quotation marks; use single ones, because the app quotes labels',
    ),
  traits: z
    .tuple([z.enum(TRAITS), z.enum(TRAITS)])
    .refine(([first, second]) => first !== second, 'has the same trait twice'),
  interpretation: createLineSchema(160),
  recollection: createParagraphSchema(16, 30),
});

const questionSchema = z.strictObject({
  id: identifierSchema,
  scenario: createLineSchema(160),
  imageKey: identifierSchema,
  symbolism: createLineSchema(160),
  choices: z
    .array(choiceSchema)
    .min(3)
    .max(4)
    .refine(
      choices =>
        new Set(choices.map(choice => choice.traits[0])).size ===
        choices.length,
      'two choices have the same first trait',
    ),
});

const questionSetSchema = z.strictObject({
  id: identifierSchema,
  index: z.int(),
  title: createLineSchema(28),
  imageKeyByTrait: createTraitRecordSchema(() => identifierSchema),
  questions: z.array(questionSchema).length(QUESTIONS_PER_SET),
});

export type Choice = z.infer<typeof choiceSchema>;
export type Question = z.infer<typeof questionSchema>;
export type QuestionSet = z.infer<typeof questionSetSchema>;

function checkCardImageKeys(set: QuestionSet, context: z.RefinementCtx): void {
  for (const [trait, imageKey] of Object.entries(set.imageKeyByTrait)) {
    if (!set.questions.some(question => question.imageKey === imageKey)) {
      context.addIssue({
        code: 'custom',
        path: ['imageKeyByTrait', trait],
        message: `"${imageKey}" is not the imageKey of a question in this set`,
      });
    }
  }
}

/** With 24 choices, the maximum leaves exactly three tags per trait and position. */
function checkTagCounts(set: QuestionSet, context: z.RefinementCtx): void {
  const choices = set.questions.flatMap(question => question.choices);
  for (const [tagIndex, position] of ['first', 'second'].entries()) {
    for (const trait of TRAITS) {
      const tagCount = choices.filter(
        choice => choice.traits[tagIndex] === trait,
      ).length;
      if (tagCount > MAX_TAG_COUNT) {
        context.addIssue(
          `${trait} is the ${position} trait of ${tagCount} choices, expected at most ${MAX_TAG_COUNT}`,
        );
      }
    }
  }
}

/** Together with the tag counts, this guarantees that a guide finds three choices to quote. */
function checkThirdTrait(set: QuestionSet, context: z.RefinementCtx): void {
  const pairsByQuestion = set.questions.map(question =>
    question.choices.map(choice => choice.traits.toSorted().join(' and ')),
  );
  const commonPair = pairsByQuestion
    .flat()
    .find(pair => pairsByQuestion.every(pairs => pairs.includes(pair)));
  if (commonPair !== undefined) {
    context.addIssue(
      `every question has a choice tagged ${commonPair}, so a result can lack a third trait`,
    );
  }
}

export const questionsFileSchema = z.strictObject({
  sets: createSetListSchema(
    questionSetSchema.superRefine((set, context) => {
      checkCardImageKeys(set, context);
      checkTagCounts(set, context);
      checkThirdTrait(set, context);
    }),
  ),
});
