import {createHash} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {and, desc, eq, sql} from 'drizzle-orm';
import type {
  PillId,
  QuestionSet,
  SeedContent,
  SeedPill,
} from '../content/index.ts';
import type {Database, Transaction} from '../db/database.ts';
import {illustrations, seeds, setRevisions} from './tables.ts';

async function storeSet(
  transaction: Transaction,
  pillId: PillId,
  set: QuestionSet,
): Promise<void> {
  const [latest] = await transaction
    .select()
    .from(setRevisions)
    .where(
      and(
        eq(setRevisions.pillId, pillId),
        eq(setRevisions.setIndex, set.index),
      ),
    )
    .orderBy(desc(setRevisions.revision))
    .limit(1);
  if (!isDeepStrictEqual(latest?.content, set)) {
    await transaction.insert(setRevisions).values({
      pillId,
      setIndex: set.index,
      revision: (latest?.revision ?? 0) + 1,
      content: set,
    });
  }
}

async function storeIllustrations(
  transaction: Transaction,
  pill: SeedPill,
): Promise<void> {
  await transaction
    .insert(illustrations)
    .values(
      Object.entries(pill.illustrations).map(([imageKey, svg]) => ({
        pillId: pill.id,
        imageKey,
        svg,
      })),
    )
    .onConflictDoUpdate({
      target: [illustrations.pillId, illustrations.imageKey],
      set: {svg: sql`excluded.svg`},
    });
}

/** Stores all of `content` or nothing. Returns false when it was already stored. */
export async function storeSeed(
  database: Database,
  content: SeedContent,
): Promise<boolean> {
  const contentHash = createHash('sha256')
    .update(JSON.stringify(content))
    .digest('base64url');
  return database.transaction(async transaction => {
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtext('seed'))`,
    );
    const [storedSeed] = await transaction
      .select({contentHash: seeds.contentHash})
      .from(seeds);
    if (storedSeed?.contentHash === contentHash) {
      return false;
    }

    for (const pill of content.pills) {
      for (const set of pill.sets) {
        await storeSet(transaction, pill.id, set);
      }
      await storeIllustrations(transaction, pill);
    }
    await transaction.delete(seeds);
    await transaction.insert(seeds).values({
      contentHash,
      pills: content.pills.map(({id, title, colour, order}) => ({
        id,
        title,
        colour,
        order,
      })),
      templates: content.templates,
      blockedTerms: content.blockedTerms,
    });
    return true;
  });
}
