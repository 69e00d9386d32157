import {composeIntroduction} from '../../content/index.ts';
import type {GenerationStatus} from '../../generation/schemas.ts';
import {buildAudioUrl} from '../audio/audio-text.ts';
import type {Access} from '../entitlements/schemas.ts';
import type {UserContext} from '../users/user-context.ts';
import {isChapterReadable} from './access.ts';
import {getIntroductionAudioText} from './audio-text.ts';
import {hasNewerResult, type BookRows} from './queries.ts';
import {
  PARAGRAPH_SEPARATOR,
  type Book,
  type Chapter,
  type Introduction,
  type ReadingState,
} from './schemas.ts';
import type {ChapterRow, ReadingStateRow} from './tables.ts';

function getChapterStatus(
  {body, generationDeadline}: ChapterRow,
  now: Date,
): GenerationStatus {
  if (generationDeadline) {
    return generationDeadline > now ? 'pending' : 'failed';
  }
  return body === null ? 'pending' : 'generated';
}

function serializeChapter(
  row: ChapterRow,
  results: BookRows['results'],
  access: Access,
  now: Date,
): Chapter {
  const lockedChapter: Chapter = {
    id: row.id,
    pillId: row.pillId,
    order: row.order,
    completedAt: row.completedAt.toISOString(),
    title: access.current.hasBook ? row.title : null,
    imageKey: row.imageKey,
    status: 'locked',
    isRewriteOffered: false,
    revision: row.revision,
    body: null,
    audioUrl: null,
    source: null,
    generatedAt: null,
  };
  if (!isChapterReadable(access, row.pillId)) {
    return lockedChapter;
  }
  const status = getChapterStatus(row, now);
  return {
    ...lockedChapter,
    status,
    isRewriteOffered: status === 'generated' && hasNewerResult(row, results),
    body: row.body,
    audioUrl: row.audioUrl,
    source: row.source,
    generatedAt: row.generatedAt?.toISOString() ?? null,
  };
}

function serializeIntroduction(
  chapterRows: ChapterRow[],
  {access, catalog, user}: UserContext,
): Introduction | null {
  if (!access.current.hasBook || chapterRows.length === 0) {
    return null;
  }
  const paragraphs = composeIntroduction(catalog.templates, chapterRows);
  return {
    body: paragraphs.join(PARAGRAPH_SEPARATOR),
    audioUrl: buildAudioUrl(
      'introduction',
      user.id,
      getIntroductionAudioText(paragraphs),
    ),
  };
}

/** A position in a text that has since been rewritten moves to that chapter's title page. */
function serializeReadingState(
  {chapterId, revision, position, page, pageCount, readAt}: ReadingStateRow,
  chapterRows: ChapterRow[],
): ReadingState {
  const state = {
    chapterId,
    revision,
    position,
    page,
    pageCount,
    readAt: readAt.toISOString(),
  };
  const chapter = chapterRows.find(row => row.id === chapterId);
  return chapter && chapter.revision !== revision
    ? {...state, revision: chapter.revision, position: 0, page: 0}
    : state;
}

export function serializeBook(
  {chapterRows, readingState, results}: BookRows,
  userContext: UserContext,
  now: Date,
): Book {
  return {
    introduction: serializeIntroduction(chapterRows, userContext),
    chapters: chapterRows.map(row =>
      serializeChapter(row, results, userContext.access, now),
    ),
    readingState:
      readingState && serializeReadingState(readingState, chapterRows),
  };
}
