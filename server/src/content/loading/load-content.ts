import {z} from 'zod';
import {createBlockedTermFinder} from '../blocked-terms.ts';
import {PILL_IDS, type PillId} from '../pills.ts';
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
  PillTemplates,
  SeedContent,
  SeedPill,
  Templates,
} from '../seed-content.ts';
import {mapTraits} from '../traits.ts';
import {findRepeatedText} from './repeated-text.ts';
import {SeedError, type SeedIssue} from './seed-error.ts';
import {SeedReader} from './seed-reader.ts';
import {findDuplicates, isProse, type SeedValue} from './seed-values.ts';
import {validateSvg} from './svg-validation.ts';
import {findTraitImbalances} from './trait-balance.ts';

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

function readPillTemplates(
  reader: SeedReader,
  id: PillId,
): PillTemplates | undefined {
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
  return cards && guides && chapters && {cards, guides, chapters};
}

/** The result is complete only if `reader` has no issues. */
function readTemplates(reader: SeedReader): Templates {
  return {
    pills: Object.fromEntries(
      PILL_IDS.map(id => [id, readPillTemplates(reader, id)]),
    ),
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
  } as Templates;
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

function findUnbalancedSets(pill: SeedPill): SeedIssue[] {
  return pill.sets.flatMap(set =>
    findTraitImbalances(set).map(cause => ({
      file: `questions/${pill.id}.yaml`,
      entry: `sets[${set.id}]`,
      cause,
    })),
  );
}

/** Reads and validates a seed directory. Throws a `SeedError` that lists every mistake. */
export function loadContent(seedDirectory: string): SeedContent {
  const reader = new SeedReader(seedDirectory);
  const definitions =
    reader.readYaml('pills.yaml', pillsFileSchema)?.pills ?? [];
  const pills = definitions
    .toSorted((a, b) => a.order - b.order)
    .map(definition => readPill(reader, definition));
  const templates = readTemplates(reader);
  const blockedTerms = Object.values(
    reader.readYaml(BLOCKED_TERMS_FILE, blockedTermsFileSchema) ?? {},
  ).flat();
  const prose = reader.values.filter(
    value => isProse(value) && value.file !== BLOCKED_TERMS_FILE,
  );

  const issues = [
    ...reader.issues,
    ...findDuplicateKeys(reader.values),
    ...findBlockedTerms(prose, blockedTerms),
    ...pills.flatMap(findUnbalancedSets),
    ...findRepeatedText(prose),
  ];
  if (issues.length > 0) {
    throw new SeedError(issues);
  }
  return {pills, templates, blockedTerms};
}
