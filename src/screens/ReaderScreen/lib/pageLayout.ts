import {PixelRatio, type TextStyle} from 'react-native';
import type {EdgeInsets} from 'react-native-safe-area-context';

import type {PageSize} from '../../../features/page-curl';
import {fontFamilies, sizes, spacing} from '../../../shared/ui';

/** All that decides where the lines of a paragraph break. */
export interface Typography {
  fontSize: number;
  lineHeight: number;
  columnWidth: number;
}

export interface LineGrid {
  linesPerPage: number;
  /** The lines that a section's heading takes from its first page of text. */
  headingLineCount: number;
}

/** Where the text column lies on a page. */
export interface PageLayout extends LineGrid {
  size: PageSize;
  typography: Typography;
  marginTop: number;
  marginBottom: number;
}

export const FOOTER_HEIGHT = 36;

const MAX_FONT_SIZE = 40;
const LINE_HEIGHT_RATIO = 5 / 3;
const COLUMN_WIDTH_RATIO = 0.86;
const MAX_COLUMN_WIDTH = 620;
const HEADING_HEIGHT = 148;

export function getTypography(
  pageWidth: number,
  scaledFontSize: number,
): Typography {
  const fontSize = Math.min(Math.round(scaledFontSize), MAX_FONT_SIZE);
  return {
    fontSize,
    lineHeight: PixelRatio.roundToNearestPixel(fontSize * LINE_HEIGHT_RATIO),
    columnWidth: PixelRatio.roundToNearestPixel(
      Math.min(pageWidth * COLUMN_WIDTH_RATIO, MAX_COLUMN_WIDTH),
    ),
  };
}

export function getParagraphStyle({
  fontSize,
  lineHeight,
  columnWidth,
}: Typography): TextStyle {
  return {
    position: 'absolute',
    width: columnWidth,
    fontFamily: fontFamilies.reading,
    fontSize,
    // Android rounds the line height up to a pixel, so a float error must not exceed a whole one.
    lineHeight: lineHeight - 0.0001,
  };
}

export function getPageLayout(
  size: PageSize,
  insets: Pick<EdgeInsets, 'top' | 'bottom'>,
  typography: Typography,
): PageLayout {
  const marginTop = insets.top + sizes.header;
  const marginBottom = Math.max(insets.bottom, spacing.xs) + FOOTER_HEIGHT;
  const headingLineCount = Math.ceil(HEADING_HEIGHT / typography.lineHeight);
  const fittingLineCount = Math.floor(
    (size.height - marginTop - marginBottom) / typography.lineHeight,
  );
  return {
    size,
    typography,
    marginTop,
    marginBottom,
    linesPerPage: Math.max(fittingLineCount, headingLineCount + 1),
    headingLineCount,
  };
}
