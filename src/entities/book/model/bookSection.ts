import type {AccessGrant, Chapter, ChapterStatus} from '../../../shared/api';
import {i18n} from '../../../shared/config';
import type {LoadedBook} from './loadedBook';

export const INTRODUCTION_ID = 'introduction';

/** The introduction or a chapter, as far as the player may read it. */
export interface BookSection {
  id: string;
  /** Null for the introduction. */
  chapter: Pick<
    Chapter,
    'id' | 'pillId' | 'imageKey' | 'source' | 'isRewriteOffered'
  > | null;
  caption: string;
  title: string;
  status: ChapterStatus;
  revision: number;
  body: string | null;
  audioUrl: string | null;
}

/** The cached book can predate a purchase, a refund or an expiry, so the current grant decides. */
function applyAccess(section: BookSection, isReadable: boolean): BookSection {
  if (!isReadable) {
    return {...section, status: 'locked', body: null, audioUrl: null};
  }
  return section.status === 'locked'
    ? {...section, status: 'pending'}
    : section;
}

export function listSections(
  {introduction, chapters}: LoadedBook,
  {hasBook, unlockedPillIds}: AccessGrant,
): BookSection[] {
  const introductionSection: BookSection = {
    id: INTRODUCTION_ID,
    chapter: null,
    caption: i18n.t('book.introductionCaption'),
    title: i18n.t('book.introductionTitle'),
    status: introduction ? 'generated' : 'locked',
    revision: 1,
    body: introduction?.body ?? null,
    audioUrl: introduction?.audioUrl ?? null,
  };
  const chapterSections = chapters.map(chapter => {
    const {id, pillId, order, status, revision, body, audioUrl} = chapter;
    const pill = i18n.t(`pill.titles.${pillId}`);
    const caption = i18n.t('book.chapterCaption', {order, pill});
    const title = chapter.title ?? i18n.t('book.untitledChapter', {pill});
    return applyAccess(
      {id, chapter, caption, title, status, revision, body, audioUrl},
      hasBook && unlockedPillIds.includes(pillId),
    );
  });
  return [applyAccess(introductionSection, hasBook), ...chapterSections];
}
