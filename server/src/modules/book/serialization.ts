import {composeIntroduction} from '../../content/index.ts';
import type {GenerationStatus} from '../../generation/schemas.ts';
import {buildAudioUrl} from '../audio/audio-text.ts';
import type {Access} from '../entitlements/schemas.ts';
import type {UserContext} from '../users/user-context.ts';
import {isChapterReadable} from './access.ts';
import {getIntroductionAudioText} from './audio-text.ts';
import {hasNewerResult, type BookRows, type ChapterSummary} from './queries.ts';
import {
  PARAGRAPH_SEPARATOR,
  type Book,
  type Chapter,
  type Introduction,
  type ReadingState,
} from './schemas.ts';

function getChapterStatus(
  {wordCount, generationDeadline}: ChapterSummary,
  now: Date,
): GenerationStatus {
  if (generationDeadline) {
    return new Date(generationDeadline) > now ? 'pending' : 'failed';
  }
  return wordCount === null ? 'pending' : 'generated';
}

function serializeChapter(
  row: ChapterSummary,
  results: BookRows['results'],
  access: Access,
  now: Date,
): Chapter {
  const lockedChapter: Chapter = {
    id: row.id,
    pillId: row.pillId,
    order: row.order,
    completedAt: row.completedAt,
    title: access.current.hasBook ? row.title : null,
    imageKey: row.imageKey,
    status: 'locked',
    isRewriteOffered: false,
    revision: row.revision,
    wordCount: null,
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
    wordCount: row.wordCount,
    audioUrl: row.audioUrl,
    source: row.source,
    generatedAt: row.generatedAt,
  };
}

function serializeIntroduction(
  chapterRows: ChapterSummary[],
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
  state: ReadingState,
  chapterRows: ChapterSummary[],
): ReadingState {
  const chapter = chapterRows.find(row => row.id === state.chapterId);
  return chapter && chapter.revision !== state.revision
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
