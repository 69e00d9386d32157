import {and, eq} from 'drizzle-orm';
import type {Database} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {ContentKind} from '../../generation/output-schemas.ts';
import {ApiError} from '../../http/errors.ts';
import {attempts} from '../attempts/tables.ts';
import {selectChapterContent} from '../book/queries.ts';
import {capsules} from '../capsules/tables.ts';
import {guides} from '../guides/tables.ts';
import {rainbowDays} from '../rainbow/tables.ts';
import type {ReportSubmission} from './schemas.ts';
import {reports} from './tables.ts';

type ContentQuery = (
  database: Database,
  userId: string,
  contentId: string,
) => Promise<{content: object | null}[]>;

/** Each query selects content only when it is the user's own. */
const contentQueries: Record<ContentKind, ContentQuery> = {
  card: (database, userId, contentId) =>
    database
      .select({content: attempts.card})
      .from(attempts)
      .where(and(eq(attempts.id, contentId), eq(attempts.userId, userId))),
  guide: (database, userId, contentId) =>
    database
      .select({content: guides.content})
      .from(guides)
      .innerJoin(attempts, eq(attempts.id, guides.attemptId))
      .where(and(eq(attempts.id, contentId), eq(attempts.userId, userId))),
  chapter: selectChapterContent,
  capsule: (database, userId, contentId) =>
    database
      .select({content: capsules.content})
      .from(capsules)
      .where(and(eq(capsules.id, contentId), eq(capsules.userId, userId))),
  rainbow: (database, userId, contentId) =>
    database
      .select({content: rainbowDays.content})
      .from(rainbowDays)
      .where(
        and(eq(rainbowDays.id, contentId), eq(rainbowDays.userId, userId)),
      ),
};

export async function submitReport(
  {clock, database}: Dependencies,
  userId: string,
  reportId: string,
  submission: ReportSubmission,
): Promise<void> {
  const {contentKind, contentId} = submission;
  const [row] = await contentQueries[contentKind](database, userId, contentId);
  const content = row?.content;
  if (!content) {
    throw new ApiError(
      'not_found',
      `The ${contentKind} ${contentId} was not found.`,
    );
  }
  await database
    .insert(reports)
    .values({
      ...submission,
      id: reportId,
      userId,
      content,
      createdAt: clock.getCurrentTime(),
    })
    .onConflictDoNothing();
}
