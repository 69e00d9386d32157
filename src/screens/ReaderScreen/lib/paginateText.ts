import type {LineGrid} from './pageLayout';

export interface PositionedParagraph {
  text: string;
  /** Counted from the top of the page: negative when the paragraph starts on an earlier one. */
  firstLineIndex: number;
  lineCount: number;
}

export interface TextSlice {
  /** Every paragraph that has a line on the page. The page clips their other lines. */
  paragraphs: PositionedParagraph[];
  /** The index in the body of the page's first word, estimated from its line. */
  startOffset: number;
}

/** By paragraph, as `splitParagraphs` returns it. */
export type LineCounts = ReadonlyMap<string, number>;

const PARAGRAPH_SEPARATOR = '\n\n';
/** An em space and a thin space, as React Native has no text indent. Its length is the separator's. */
const INDENT = '\u2003\u2009';

export function splitParagraphs(body: string): string[] {
  return body
    .split(PARAGRAPH_SEPARATOR)
    .map((text, index) => (index === 0 ? text : INDENT + text));
}

/** Assumes lines of equal length, and a last line that is half full. */
function estimateLineOffset({
  text,
  firstLineIndex,
  lineCount,
}: PositionedParagraph): number {
  if (firstLineIndex >= 0) {
    return 0;
  }
  const offset = (-firstLineIndex * text.length) / (lineCount - 0.5);
  return text.lastIndexOf(' ', offset) + 1;
}

/** Cuts a body into pages between its lines, which all have one height. An unmeasured body is one blank page. */
export function paginateText(
  body: string,
  lineCounts: LineCounts,
  {linesPerPage, headingLineCount}: LineGrid,
): TextSlice[] {
  const slices: TextSlice[] = [];
  let paragraphLineIndex = headingLineCount;
  let paragraphOffset = 0;

  for (const text of splitParagraphs(body)) {
    const lineCount = lineCounts.get(text);
    if (lineCount === undefined) {
      return [{paragraphs: [], startOffset: 0}];
    }
    const firstPageIndex = Math.floor(paragraphLineIndex / linesPerPage);
    const lastPageIndex = Math.floor(
      (paragraphLineIndex + lineCount - 1) / linesPerPage,
    );
    for (let index = firstPageIndex; index <= lastPageIndex; index++) {
      const paragraph = {
        text,
        firstLineIndex: paragraphLineIndex - index * linesPerPage,
        lineCount,
      };
      slices[index] ??= {
        paragraphs: [],
        startOffset: paragraphOffset + estimateLineOffset(paragraph),
      };
      slices[index].paragraphs.push(paragraph);
    }
    paragraphLineIndex += lineCount;
    paragraphOffset += text.length;
  }
  return slices;
}
