import {defineBatchedQuery, type BatchedQuery} from '../../db/batched-query.ts';
import {defineBatchedWrite} from '../../db/batched-write.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {ContentKind} from '../../generation/output-schemas.ts';
import {ApiError} from '../../http/errors.ts';
import type {ReportSubmission} from './schemas.ts';
import type {reports} from './tables.ts';

type ContentQuery = BatchedQuery<
  {userId: string; contentId: string},
  {content: object | null}
>;

/** The query yields content only when it is the user's own. */
function defineContentQuery(kind: ContentKind, select: string): ContentQuery {
  return defineBatchedQuery({
    name: `select_reported_${kind}`,
    inputTypes: {userId: 'uuid', contentId: 'uuid'},
    text: `${select} where id = input."contentId" and user_id = input."userId"`,
  });
}

const contentQueries: Record<ContentKind, ContentQuery> = {
  card: defineContentQuery('card', 'select card as content from attempts'),
  guide: defineContentQuery(
    'guide',
    'select content from guides join attempts on id = attempt_id',
  ),
  chapter: defineContentQuery(
    'chapter',
    `select case when body is not null
       then json_build_object('title', title, 'body', body, 'source', source)
     end as content from chapters`,
  ),
  capsule: defineContentQuery('capsule', 'select content from capsules'),
  rainbow: defineContentQuery('rainbow', 'select content from rainbow_days'),
};

const insertReport = defineBatchedWrite<typeof reports.$inferInsert>({
  name: 'insert_reports',
  inputTypes: {
    id: 'uuid',
    userId: 'uuid',
    contentKind: 'text',
    contentId: 'uuid',
    content: 'jsonb',
    reason: 'text',
    createdAt: 'timestamptz',
  },
  getKey: input => input.userId,
  text: `
    insert into reports (id, user_id, content_kind, content_id, content, reason, created_at)
    select id, "userId", "contentKind", "contentId", content, reason, "createdAt"
    from input
    on conflict do nothing
    returning user_id as key`,
});

export async function submitReport(
  {clock, database}: Dependencies,
  userId: string,
  reportId: string,
  submission: ReportSubmission,
): Promise<void> {
  const {contentKind, contentId} = submission;
  const [row] = await contentQueries[contentKind](database, {
    userId,
    contentId,
  });
  const content = row?.content;
  if (!content) {
    throw new ApiError(
      'not_found',
      `The ${contentKind} ${contentId} was not found.`,
    );
  }
  await insertReport(database, {
    ...submission,
    id: reportId,
    userId,
    content,
    createdAt: clock.getCurrentTime(),
  });
}
