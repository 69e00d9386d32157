import * as fc from 'fast-check';

import {createBody} from '../../../../test/fixtures/book';
import {paginateText, splitParagraphs} from './paginateText';

function paginate(
  lineCounts: number[],
  linesPerPage: number,
  headingLineCount = 0,
) {
  const body = createBody('word', lineCounts.length);
  const paragraphs = splitParagraphs(body);
  const lineCountsByText = new Map(
    paragraphs.map((text, index) => [text, lineCounts[index]]),
  );
  return {
    body,
    paragraphs,
    slices: paginateText(body, lineCountsByText, {
      linesPerPage,
      headingLineCount,
    }),
  };
}

const lineCountsArbitrary = fc.array(fc.integer({min: 1, max: 40}), {
  minLength: 1,
  maxLength: 10,
});
const linesPerPageArbitrary = fc.integer({min: 4, max: 30});

it('continues a paragraph on the next page', () => {
  expect(paginate([6, 7], 10, 2).slices).toMatchObject([
    {paragraphs: [{firstLineIndex: 2}, {firstLineIndex: 8}]},
    {paragraphs: [{firstLineIndex: -2}]},
  ]);
});

it('adds no blank page after a full one', () => {
  expect(paginate([4, 6], 10).slices).toHaveLength(1);
});

it('gives the exact offset of a page that starts with a paragraph', () => {
  const {body, slices} = paginate([5, 5, 5], 10);

  expect(body.slice(slices[1].startOffset).trim()).toMatch(/^word121 /);
});

it('shows every line once and in order', async () => {
  await fc.assert(
    fc.property(
      lineCountsArbitrary,
      linesPerPageArbitrary,
      (lineCounts, linesPerPage) => {
        const {paragraphs, slices} = paginate(lineCounts, linesPerPage, 3);
        const listLines = (index: number) =>
          Array.from(
            {length: lineCounts[index]},
            (_, line) => `${index}:${line}`,
          );

        const visibleLines = slices
          .flatMap(slice => slice.paragraphs)
          .flatMap(({text, firstLineIndex}) =>
            listLines(paragraphs.indexOf(text)).slice(
              Math.max(-firstLineIndex, 0),
              linesPerPage - firstLineIndex,
            ),
          );

        expect(visibleLines).toEqual(
          lineCounts.flatMap((_, index) => listLines(index)),
        );
      },
    ),
    {seed: 1},
  );
});

it('starts each page later in the body than the page before', async () => {
  await fc.assert(
    fc.property(
      lineCountsArbitrary,
      linesPerPageArbitrary,
      (lineCounts, linesPerPage) => {
        const offsets = paginate(lineCounts, linesPerPage, 3).slices.map(
          slice => slice.startOffset,
        );

        expect(offsets).toEqual(
          [...new Set(offsets)].sort((first, second) => first - second),
        );
      },
    ),
    {seed: 1},
  );
});
