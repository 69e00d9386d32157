import {composeIntroduction, type ChapterText} from '../../content/index.ts';
import type {AudioText, AudioTextResolver} from '../audio/audio-text.ts';
import {requireBook} from './access.ts';
import {getBookRows, getReadableChapter} from './queries.ts';
import {PARAGRAPH_SEPARATOR} from './schemas.ts';

export function getChapterAudioText({
  title,
  paragraphs,
}: ChapterText): AudioText {
  return [`${title}.`, ...paragraphs];
}

export function getIntroductionAudioText(paragraphs: string[]): AudioText {
  return getChapterAudioText({title: 'Introduction', paragraphs});
}

export const resolveChapterAudioTexts: AudioTextResolver = async (
  {database},
  userContext,
  chapterId,
) => {
  const {title, body} = await getReadableChapter(
    database,
    userContext,
    chapterId,
  );
  const paragraphs = body?.split(PARAGRAPH_SEPARATOR);
  return paragraphs ? [getChapterAudioText({title, paragraphs})] : [];
};

/** The content id of an introduction is the id of its user. */
export const resolveIntroductionAudioTexts: AudioTextResolver = async (
  {database},
  {access, catalog, user},
  userId,
) => {
  if (userId !== user.id) {
    return [];
  }
  requireBook(access);
  const {chapterRows} = await getBookRows(database, user.id);
  return chapterRows.length > 0
    ? [
        getIntroductionAudioText(
          composeIntroduction(catalog.templates, chapterRows),
        ),
      ]
    : [];
};
