import {sql} from 'drizzle-orm';
import {SET_INDEXES} from '../content/index.ts';
import type {Database, Transaction} from '../db/database.ts';
import {ApiError} from '../http/errors.ts';
import type {Catalog} from './catalog.ts';
import {illustrations, seeds, setRevisions} from './tables.ts';

/** Selected along with each request's user, so that no process serves an outdated seed. */
export const latestSeedVersion = sql<
  number | null
>`(select max(${seeds.version}) from ${seeds})`;

async function readCatalog(transaction: Transaction): Promise<Catalog> {
  const [seed] = await transaction.select().from(seeds);
  if (!seed) {
    throw new ApiError(
      'service_unavailable',
      'The database has not been seeded.',
    );
  }
  const revisionRows = await transaction
    .select()
    .from(setRevisions)
    .orderBy(setRevisions.setIndex, setRevisions.revision);
  const illustrationRows = await transaction
    .select()
    .from(illustrations)
    .orderBy(illustrations.imageKey);

  const pills = seed.pills.map(pill => {
    const revisions = revisionRows
      .filter(row => row.pillId === pill.id)
      .map(({content, revision}) => ({...content, revision}));
    return {
      ...pill,
      sets: SET_INDEXES.flatMap(
        index => revisions.findLast(set => set.index === index) ?? [],
      ),
      setRevisions: revisions,
      illustrations: Object.fromEntries(
        illustrationRows
          .filter(row => row.pillId === pill.id)
          .map(row => [row.imageKey, row.svg]),
      ),
    };
  });
  return {pills, templates: seed.templates, blockedTerms: seed.blockedTerms};
}

export interface CatalogCache {
  /** Reads the database only when `seedVersion` differs from the previous call's. */
  getCatalog(seedVersion: number | null): Promise<Catalog>;
}

export function createCatalogCache(database: Database): CatalogCache {
  let entry:
    {seedVersion: number | null; catalog: Promise<Catalog>} | undefined;
  return {
    getCatalog(seedVersion) {
      if (entry?.seedVersion !== seedVersion) {
        const catalog = database
          .transaction(readCatalog, {isolationLevel: 'repeatable read'})
          .catch((error: unknown) => {
            entry = undefined;
            throw error;
          });
        entry = {seedVersion, catalog};
      }
      return entry.catalog;
    },
  };
}
