import {z} from 'zod';
import {createBlockedTermFinder} from '../blocked-terms.ts';
import type {PillId} from '../pills.ts';
import {createLineSchema} from '../schemas/field-schemas.ts';
import {pillsFileSchema, type PillDefinition} from '../schemas/pill-schemas.ts';
import {questionsFileSchema} from '../schemas/question-schemas.ts';
import {
  capsuleEntrySchema,
  cardTemplatesSchema,
  chapterTemplatesSchema,
  guideTemplatesSchema,
  introductionTemplatesSchema,
  rainbowEntrySchema,
} from '../schemas/template-schemas.ts';
import type {
  DailyEntries,
  SeedContent,
  SeedPill,
  Templates,
} from '../seed-content.ts';
import {mapTraits} from '../traits.ts';
import {SeedError, type SeedIssue} from './seed-error.ts';
import {SeedReader} from './seed-reader.ts';
import {findDuplicates, isProse, type SeedValue} from './seed-values.ts';
import {validateSvg} from './svg-validation.ts';

const MIN_CAPSULES_PER_FILE = 24;
const MIN_RAINBOW_DAYS_PER_FILE = 12;
const BLOCKED_TERMS_FILE = 'blocked-terms.yaml';

const blockedTermsFileSchema = z.record(
  z.string(),
  z.array(createLineSchema(60)).min(1),
);

function readPill(reader: SeedReader, definition: PillDefinition): SeedPill {
  const sets =
    reader.readYaml(`questions/${definition.id}.yaml`, questionsFileSchema)
      ?.sets ?? [];
  const illustrations: Record<string, string> = {};
  for (const {imageKey} of sets.flatMap(set => set.questions)) {
    const file = `illustrations/${definition.id}/${imageKey}.svg`;
    const svg = reader.readText(file)?.trim();
    if (svg !== undefined) {
      reader.issues.push(
        ...validateSvg(svg, imageKey).map(issue => ({file, ...issue})),
      );
      illustrations[imageKey] = svg;
    }
  }
  return {...definition, sets, illustrations};
}

function readDailyEntries<Entry>(
  reader: SeedReader,
  directory: string,
  entriesSchema: z.ZodType<Entry[]>,
): DailyEntries<Entry> {
  const fileSchema = z.strictObject({entries: entriesSchema});
  const readEntries = (name: string): Entry[] =>
    reader.readYaml(`${directory}/${name}.yaml`, fileSchema)?.entries ?? [];
  return {...mapTraits(readEntries), general: readEntries('general')};
}

function readTemplates(reader: SeedReader, pillIds: PillId[]): Templates {
  const pills: Templates['pills'] = {};
  for (const id of pillIds) {
    const cards = reader.readYaml(
      `templates/cards/${id}.yaml`,
      cardTemplatesSchema,
    );
    const guides = reader.readYaml(
      `templates/guides/${id}.yaml`,
      guideTemplatesSchema,
    );
    const chapters = reader.readYaml(
      `templates/chapters/${id}.yaml`,
      chapterTemplatesSchema,
    );
    if (cards && guides && chapters) {
      pills[id] = {cards, guides, chapters};
    }
  }
  return {
    pills,
    introduction: reader.readYaml(
      'templates/introduction.yaml',
      introductionTemplatesSchema,
    ),
    capsules: readDailyEntries(
      reader,
      'templates/capsules',
      z.array(capsuleEntrySchema).min(MIN_CAPSULES_PER_FILE),
    ),
    rainbow: readDailyEntries(
      reader,
      'templates/rainbow',
      z.array(rainbowEntrySchema).min(MIN_RAINBOW_DAYS_PER_FILE),
    ),
  };
}

function findDuplicateKeys(values: readonly SeedValue[]): SeedIssue[] {
  const uniqueKeys = [
    {directory: 'questions', key: 'id'},
    {directory: 'questions', key: 'imageKey'},
    {directory: 'templates/capsules', key: 'id'},
    {directory: 'templates/rainbow', key: 'id'},
  ];
  return uniqueKeys.flatMap(({directory, key}) =>
    findDuplicates(
      values.filter(
        ({file, entry}) =>
          file.startsWith(directory) && entry.endsWith(`.${key}`),
      ),
    ),
  );
}

function findBlockedTerms(
  values: readonly SeedValue[],
  blockedTerms: readonly string[],
): SeedIssue[] {
  const findBlockedTerm = createBlockedTermFinder(blockedTerms);
  return values.flatMap(({file, entry, text}) => {
    const term = findBlockedTerm(text);
    return term === undefined
      ? []
      : [{file, entry, cause: `contains the blocked term "${term}"`}];
  });
}

interface SeedReadResult {
  /** Lacks the files that have an issue. */
  content: SeedContent;
  /** Every text that players read. */
  prose: SeedValue[];
  issues: SeedIssue[];
}

export function readSeed(seedDirectory: string): SeedReadResult {
  const reader = new SeedReader(seedDirectory);
  const definitions =
    reader.readYaml('pills.yaml', pillsFileSchema)?.pills ?? [];
  const pills = definitions
    .filter(({id}) => reader.hasFile(`questions/${id}.yaml`))
    .toSorted((a, b) => a.order - b.order)
    .map(definition => readPill(reader, definition));
  const templates = readTemplates(
    reader,
    pills.map(({id}) => id),
  );
  const blockedTerms = Object.values(
    reader.readYaml(BLOCKED_TERMS_FILE, blockedTermsFileSchema) ?? {},
  ).flat();
  const prose = reader.values.filter(
    value => isProse(value) && value.file !== BLOCKED_TERMS_FILE,
  );

  return {
    content: {pills, templates, blockedTerms},
    prose,
    issues: [
      ...reader.issues,
      ...findDuplicateKeys(reader.values),
      ...findBlockedTerms(prose, blockedTerms),
    ],
  };
}

/** Reads and validates a seed directory. Throws a `SeedError` that lists every mistake. */
export function loadContent(seedDirectory: string): SeedContent {
  const {content, issues} = readSeed(seedDirectory);
  if (issues.length > 0) {
    throw new SeedError(issues);
  }
  return content;
}
