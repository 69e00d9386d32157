import type {BookSection} from '../../../entities/book';
import type {LineGrid} from './pageLayout';
import {
  paginateText,
  type LineCounts,
  type PositionedParagraph,
} from './paginateText';

export interface TextContent {
  kind: 'text';
  paragraphs: PositionedParagraph[];
  /** The part of the body on this page, for screen readers. */
  spokenText: string;
}

/** `status` stands in for a body that is locked or not yet written. */
type PageContent = TextContent | {kind: 'title' | 'status' | 'end'};

export interface BookPage {
  /** Ascending through the book, and unaffected by the page counts of other sections. */
  id: number;
  section: BookSection;
  /** Within the section, whose title page is 0. */
  pageNumber: number;
  pageCount: number;
  /** As in `ReadingState`. */
  position: number;
  content: PageContent;
}

export interface BookLocation {
  sectionId: string;
  revision: number;
  position: number;
}

type PositionedContent = Pick<BookPage, 'position' | 'content'>;

const PAGE_IDS_PER_SECTION = 1_000;
const END_PAGE_POSITION = 1_000_000;

function listBodyContents(
  body: string | null,
  lineCounts: LineCounts,
  grid: LineGrid,
): PositionedContent[] {
  if (body === null) {
    return [{position: 1, content: {kind: 'status'}}];
  }
  return paginateText(body, lineCounts, grid).map(
    ({paragraphs, startOffset}, index, slices) => ({
      position: startOffset + 1,
      content: {
        kind: 'text',
        paragraphs,
        spokenText: body
          .slice(startOffset, slices[index + 1]?.startOffset)
          .trim(),
      },
    }),
  );
}

export function listBookPages(
  sections: BookSection[],
  lineCounts: LineCounts,
  grid: LineGrid,
): BookPage[] {
  return sections.flatMap((section, sectionIndex) => {
    const bodyContents = listBodyContents(section.body, lineCounts, grid);
    const contents: PositionedContent[] = [
      {position: 0, content: {kind: 'title'}},
      ...bodyContents,
    ];
    if (sectionIndex === sections.length - 1) {
      contents.push({position: END_PAGE_POSITION, content: {kind: 'end'}});
    }
    return contents.map((content, pageNumber) => ({
      ...content,
      id: sectionIndex * PAGE_IDS_PER_SECTION + pageNumber,
      section,
      pageNumber,
      pageCount: bodyContents.length,
    }));
  });
}

/** A location in a text that has been rewritten resolves to that section's title page. */
export function findPage(
  pages: BookPage[],
  {sectionId, revision, position}: BookLocation,
): BookPage {
  const candidatePages = pages.filter(
    page =>
      page.section.id === sectionId &&
      page.position <= (page.section.revision === revision ? position : 0),
  );
  return candidatePages.at(-1) ?? pages[0];
}
