import {and, eq, isNull, sql} from 'drizzle-orm';
import {findSetRevision, type Catalog} from '../../catalog/catalog.ts';
import {
  getTopTraits,
  resolveAnswers,
  type CardText,
  type PlayedSet,
} from '../../content/index.ts';
import {definePreparedQuery, type QueryExecutor} from '../../db/database.ts';
import {createPlaceholders} from '../../db/placeholders.ts';
import type {ContentSource} from '../../generation/schemas.ts';
import {ApiError} from '../../http/errors.ts';
import {attempts, type AttemptRow, type StoredCard} from './tables.ts';

/** Pairs the answers with the revision of the set that they were given for. */
export function getPlayedSet(
  catalog: Catalog,
  attempt: Pick<AttemptRow, 'pillId' | 'setIndex' | 'setRevision' | 'answers'>,
): PlayedSet {
  const {pillId, setIndex, setRevision, answers} = attempt;
  const set = findSetRevision(catalog, attempt);
  if (!set) {
    throw new ApiError(
      'answers_invalid',
      `Set ${setIndex} of pill "${pillId}" has no revision ${setRevision}.`,
    );
  }
  return {set, answers};
}

/** The traits and the scene follow from the answers, whichever source worded `text`. */
export function buildCard(
  playedSet: PlayedSet,
  text: CardText,
  source: ContentSource,
  now: Date,
): StoredCard {
  const traits = getTopTraits(resolveAnswers(playedSet));
  return {
    ...text,
    traits,
    imageKey: playedSet.set.imageKeyByTrait[traits[0]],
    source,
    createdAt: now.toISOString(),
  };
}

const updateCard = definePreparedQuery(database =>
  database
    .update(attempts)
    .set({...createPlaceholders(attempts, ['card']), generationDeadline: null})
    .where(
      and(eq(attempts.id, sql.placeholder('attemptId')), isNull(attempts.card)),
    )
    .prepare('update_card'),
);

/** Returns false, and stores nothing, when the attempt already has a card. */
export async function storeCard(
  executor: QueryExecutor,
  attemptId: string,
  card: StoredCard,
): Promise<boolean> {
  const {rowCount} = await updateCard(executor).execute({attemptId, card});
  return rowCount === 1;
}
