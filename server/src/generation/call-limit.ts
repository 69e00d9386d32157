import {sql} from 'drizzle-orm';
import {getSingleRow, type Database} from '../db/database.ts';
import {languageServiceUsage as usage} from './tables.ts';

/** Counts one call and returns the user's total for the UTC date of `now`. */
export async function incrementCallCount(
  database: Database,
  userId: string,
  now: Date,
): Promise<number> {
  const date = now.toISOString().slice(0, 10);
  const rows = await database
    .insert(usage)
    .values({userId, date, callCount: 1})
    .onConflictDoUpdate({
      target: usage.userId,
      set: {
        date,
        callCount: sql`case when ${usage.date} = ${date} then ${usage.callCount} + 1 else 1 end`,
      },
    })
    .returning();
  return getSingleRow(rows).callCount;
}
