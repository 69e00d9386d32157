import type {DailyEntries, RainbowSlot} from '../../content/index.ts';
import type {QueryExecutor} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {OutputByKind} from '../../generation/output-schemas.ts';
import {generateContent} from '../../generation/policy.ts';
import type {ContentSource} from '../../generation/schemas.ts';
import {ApiError} from '../../http/errors.ts';
import {canUseLanguageService} from '../users/consent.ts';
import type {UserContext} from '../users/user-context.ts';
import type {DailyProvenance} from './schemas.ts';
import {selectDailyTopic, type DailyHistory} from './topic.ts';

/** Leaves time to store a template and respond within 5 s. */
const DAILY_GENERATION_TIMEOUT_MS = 4_500;

type DailyKind = 'capsule' | 'rainbow';

export type DailyContent<Kind extends DailyKind> = OutputByKind[Kind] &
  DailyProvenance;

interface DailyRequest<Kind extends DailyKind, Row> {
  kind: Kind;
  date: string;
  slot?: RainbowSlot;
  history: DailyHistory;
  templates: DailyEntries<OutputByKind[Kind] & {id: string}>;
  /** Resolves with no row when a parallel request has stored a conflicting one. */
  insertRow: (
    executor: QueryExecutor,
    values: {templateId: string; content: DailyContent<Kind>},
  ) => Promise<Row | undefined>;
}

/** Generates and stores one date's text within the request. Returns undefined after a conflict. */
export async function generateDailyContent<Kind extends DailyKind, Row>(
  dependencies: Dependencies,
  userContext: UserContext,
  {kind, date, slot, history, templates, insertRow}: DailyRequest<Kind, Row>,
): Promise<Row | undefined> {
  const {clock, database, languageService} = dependencies;
  const {template, templateBasis, writerBasis} = selectDailyTopic(
    templates,
    history,
    date,
  );

  let row: Row | undefined;
  const storeContent = async (
    executor: QueryExecutor,
    text: OutputByKind[Kind],
    source: ContentSource,
  ): Promise<void> => {
    const basis = source === 'ai' ? writerBasis : templateBasis;
    row = await insertRow(executor, {
      templateId: template.id,
      content: {...text, source, basis},
    });
  };

  if (!canUseLanguageService(userContext.user, languageService)) {
    await storeContent(database, template, 'template');
    return row;
  }
  const timeoutMs = Math.min(
    languageService.timeoutMs,
    DAILY_GENERATION_TIMEOUT_MS,
  );
  const isUserActive = await generateContent(dependencies, {
    userId: userContext.user.id,
    input: {
      kind,
      pillId: writerBasis?.pillId ?? null,
      traits: writerBasis ? [writerBasis.trait] : [],
      choiceLabels: writerBasis ? [writerBasis.choiceLabel] : [],
      slot,
    },
    deadline: new Date(clock.getCurrentTime().getTime() + timeoutMs),
    composeTemplate: () => template,
    storeContent,
  });
  if (!isUserActive) {
    throw new ApiError('unauthorized', 'The user has been deleted.');
  }
  return row;
}
