import {useMemo, useState} from 'react';

import type {BookSection} from '../../../entities/book';
import type {Typography} from '../lib/pageLayout';
import {splitParagraphs, type LineCounts} from '../lib/paginateText';

interface Measurement {
  typography: Typography;
  lineCounts: LineCounts;
}

interface TextMeasurement {
  /** After a change of typography, the previous measurement holds until the open section has a new one. */
  measurement: Measurement;
  /** True until the section that the reader opened at is measured. */
  isInitializing: boolean;
  paragraphsToMeasure: string[];
  addLineCounts: (lineCounts: LineCounts) => void;
}

const NO_LINE_COUNTS: LineCounts = new Map();

function listUnmeasuredParagraphs(
  sections: BookSection[],
  lineCounts: LineCounts,
): string[] {
  const paragraphs = sections.flatMap(({body}) =>
    body === null ? [] : splitParagraphs(body),
  );
  return [...new Set(paragraphs)].filter(text => !lineCounts.has(text));
}

/** Measures the open section first, so that it does not wait for the rest of the book. */
export function useTextMeasurement(
  sections: BookSection[],
  openSectionId: string,
  typography: Typography,
): TextMeasurement {
  const [measurement, setMeasurement] = useState<Measurement>({
    typography,
    lineCounts: NO_LINE_COUNTS,
  });
  const validLineCounts =
    measurement.typography === typography
      ? measurement.lineCounts
      : NO_LINE_COUNTS;

  const [openParagraphs, allParagraphs] = useMemo(
    () => [
      listUnmeasuredParagraphs(
        sections.filter(({id}) => id === openSectionId),
        validLineCounts,
      ),
      listUnmeasuredParagraphs(sections, validLineCounts),
    ],
    [sections, openSectionId, validLineCounts],
  );

  return {
    measurement,
    isInitializing:
      measurement.lineCounts.size === 0 && openParagraphs.length > 0,
    paragraphsToMeasure:
      openParagraphs.length > 0 ? openParagraphs : allParagraphs,
    addLineCounts: lineCounts =>
      setMeasurement({
        typography,
        lineCounts: new Map([...validLineCounts, ...lineCounts]),
      }),
  };
}
