import {getPill, type CatalogPill} from '../../catalog/catalog.ts';
import {
  SET_INDEXES,
  type PillId,
  type QuestionSet,
} from '../../content/index.ts';
import {requireValue} from '../../content/require-value.ts';
import type {Database} from '../../db/database.ts';
import {getSetProgress} from '../attempts/set-progress.ts';
import {isFreeSet, isPillUnlocked} from '../entitlements/access.ts';
import type {UserContext} from '../users/user-context.ts';
import {getCachedJson, type CachedJson} from './response-cache.ts';
import type {Pill, PillList, Question} from './schemas.ts';

function getCoverImageKey(set: QuestionSet): string {
  return requireValue(set.questions[0], `first question of set ${set.id}`)
    .imageKey;
}

/** Leaves out the symbolism and interpretations, which are shown only after a result. */
function serializeQuestions(set: QuestionSet): Question[] {
  return set.questions.map(({id, scenario, imageKey, choices}) => ({
    id,
    scenario,
    imageKey,
    choices: choices.map(choice => ({
      id: choice.id,
      label: choice.label,
      traits: choice.traits,
    })),
  }));
}

function serializePill(
  {id, title, colour, order, sets}: CatalogPill,
  isUnlocked: boolean,
): Pill {
  return {
    id,
    title,
    colour,
    order,
    sets: sets.map(set => ({
      id: set.id,
      index: set.index,
      revision: set.revision,
      title: set.title,
      coverImageKey: getCoverImageKey(set),
      questionCount: set.questions.length,
      questions:
        isUnlocked || isFreeSet(set.index) ? serializeQuestions(set) : [],
    })),
  };
}

export function getPillListJson({access, catalog}: UserContext): CachedJson {
  return getCachedJson(
    catalog,
    `pills:${access.current.unlockedPillIds.join()}`,
    (): PillList => ({
      pills: catalog.pills.map(pill =>
        serializePill(pill, isPillUnlocked(access, pill.id)),
      ),
    }),
  );
}

/** Lists the sets that the user can play or has a result for. */
async function listVisibleSetIndexes(
  database: Database,
  {access, user}: UserContext,
  pillId: PillId,
): Promise<readonly number[]> {
  if (isPillUnlocked(access, pillId)) {
    return SET_INDEXES;
  }
  const {results} = await getSetProgress(database, user.id);
  return SET_INDEXES.filter(
    index =>
      isFreeSet(index) ||
      results.some(
        result => result.pillId === pillId && result.setIndex === index,
      ),
  );
}

/** Includes the scenes of earlier revisions, which drafts and stored cards still show. */
function selectIllustrations(
  pill: CatalogPill,
  setIndexes: readonly number[],
): Record<string, string> {
  const sceneImageKeys = pill.setRevisions
    .filter(set => setIndexes.includes(set.index))
    .flatMap(set => set.questions.map(question => question.imageKey));
  const imageKeys = new Set([
    ...pill.sets.map(getCoverImageKey),
    ...sceneImageKeys,
  ]);
  return Object.fromEntries(
    Object.entries(pill.illustrations).filter(([imageKey]) =>
      imageKeys.has(imageKey),
    ),
  );
}

export async function getIllustrationsJson(
  database: Database,
  userContext: UserContext,
  pillId: PillId,
): Promise<CachedJson> {
  const pill = getPill(userContext.catalog, pillId);
  const setIndexes = await listVisibleSetIndexes(database, userContext, pillId);
  return getCachedJson(
    userContext.catalog,
    `illustrations:${pillId}:${setIndexes.join()}`,
    () => ({
      illustrations: selectIllustrations(pill, setIndexes),
    }),
  );
}
