import type {LineGrid} from './pageLayout';

export interface PlacedParagraph {
  text: string;
  /** Counted from the top of the page: negative when the paragraph starts on an earlier one. */
  firstLine: number;
  lineCount: number;
}

export interface TextSlice {
  /** Every paragraph that has a line on the page. The page clips their other lines. */
  paragraphs: PlacedParagraph[];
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
  firstLine,
  lineCount,
}: PlacedParagraph): number {
  if (firstLine >= 0) {
    return 0;
  }
  const offset = (-firstLine * text.length) / (lineCount - 0.5);
  return text.lastIndexOf(' ', offset) + 1;
}

/** Cuts a body into pages between its lines, which all have one height. An unmeasured body is one blank page. */
export function paginateText(
  body: string,
  lineCounts: LineCounts,
  {linesPerPage, headingLineCount}: LineGrid,
): TextSlice[] {
  const slices: TextSlice[] = [];
  let paragraphLine = headingLineCount;
  let paragraphOffset = 0;

  for (const text of splitParagraphs(body)) {
    const lineCount = lineCounts.get(text);
    if (lineCount === undefined) {
      return [{paragraphs: [], startOffset: 0}];
    }
    const firstPageIndex = Math.floor(paragraphLine / linesPerPage);
    const lastPageIndex = Math.floor(
      (paragraphLine + lineCount - 1) / linesPerPage,
    );
    for (let index = firstPageIndex; index <= lastPageIndex; index++) {
      const paragraph = {
        text,
        firstLine: paragraphLine - index * linesPerPage,
        lineCount,
      };
      slices[index] ??= {
        paragraphs: [],
        startOffset: paragraphOffset + estimateLineOffset(paragraph),
      };
      slices[index].paragraphs.push(paragraph);
    }
    paragraphLine += lineCount;
    paragraphOffset += text.length;
  }
  return slices;
}
