import {findSetRevision, type Catalog} from '../../catalog/catalog.ts';
import {
  getTopTraits,
  resolveAnswers,
  type CardText,
  type PlayedSet,
} from '../../content/index.ts';
import {defineBatchedWrite} from '../../db/batched-write.ts';
import type {QueryExecutor} from '../../db/database.ts';
import type {ContentSource} from '../../generation/schemas.ts';
import {ApiError} from '../../http/errors.ts';
import type {AttemptRow, StoredCard} from './tables.ts';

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

const updateCard = defineBatchedWrite<{attemptId: string; card: StoredCard}>({
  name: 'update_cards',
  inputTypes: {attemptId: 'uuid', card: 'jsonb'},
  getKey: input => input.attemptId,
  text: `
    update attempts set card = input.card, generation_deadline = null
    from input where id = input."attemptId" and attempts.card is null
    returning id as key`,
});

/** Returns false, and stores nothing, when the attempt already has a card. */
export async function storeCard(
  executor: QueryExecutor,
  attemptId: string,
  card: StoredCard,
): Promise<boolean> {
  return Boolean(await updateCard(executor, {attemptId, card}));
}
