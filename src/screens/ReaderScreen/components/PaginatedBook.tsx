import {useCallback, useDeferredValue, useMemo, type FC} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {BookSection} from '../../../entities/book';
import {PageCurl, type PageSize} from '../../../features/page-curl';
import type {Chapter} from '../../../shared/api';
import {useTextMeasurement} from '../hooks/useTextMeasurement';
import {
  findPage,
  listBookPages,
  type BookLocation,
  type BookPage,
} from '../lib/bookPages';
import {getPageLayout, getTypography} from '../lib/pageLayout';
import {PageContent} from './PageContent';
import {ParagraphMeasurer} from './ParagraphMeasurer';

interface PaginatedBookProps {
  chapters: Chapter[];
  sections: BookSection[];
  location: BookLocation;
  size: PageSize;
  bottomInset: number;
  fontSize: number;
  onTurnStart: (page: BookPage) => void;
  onTurnEnd: (page: BookPage) => void;
}

const PAGE_BUTTONS_HEIGHT = 160;

export const PaginatedBook: FC<PaginatedBookProps> = ({
  chapters,
  sections,
  location,
  size,
  bottomInset,
  fontSize,
  onTurnStart,
  onTurnEnd,
}) => {
  const {fontScale} = useWindowDimensions();
  const topInset = useSafeAreaInsets().top;
  const typography = useMemo(
    () => getTypography(size.width, fontSize * fontScale),
    [size.width, fontSize, fontScale],
  );
  const {measurement, isInitializing, paragraphsToMeasure, addLineCounts} =
    useTextMeasurement(sections, location.sectionId, typography);

  const layout = useMemo(
    () =>
      getPageLayout(
        size,
        {top: topInset, bottom: bottomInset},
        measurement.typography,
      ),
    [size, topInset, bottomInset, measurement.typography],
  );
  const pages = useMemo(
    () => listBookPages(sections, measurement.lineCounts, layout),
    [sections, measurement.lineCounts, layout],
  );
  const pagesById = useMemo(
    () => Object.fromEntries(pages.map(page => [page.id, page])),
    [pages],
  );

  const currentPage = findPage(pages, location);
  // A title page and the first page after it do not depend on the measurement.
  const isPageKnown = !isInitializing || location.position <= 1;
  const isFirstRender = useDeferredValue(false, true);
  const shouldMeasure = !isFirstRender || !isPageKnown;
  const hasButtons = ['status', 'end'].includes(currentPage.content.kind);

  const renderPage = useCallback(
    (pageId: number, isInteractive: boolean) => (
      <PageContent
        page={pagesById[pageId]}
        layout={layout}
        chapters={chapters}
        isInteractive={isInteractive}
      />
    ),
    [pagesById, layout, chapters],
  );

  return (
    <>
      {shouldMeasure && (
        <ParagraphMeasurer
          key={JSON.stringify(typography)}
          paragraphs={paragraphsToMeasure}
          typography={typography}
          onMeasure={addLineCounts}
        />
      )}
      {isPageKnown && (
        <PageCurl
          // A new layout renumbers the pages, which must not animate as page turns.
          key={JSON.stringify(layout)}
          size={size}
          pageIds={pages.map(page => page.id)}
          currentPageId={currentPage.id}
          edgeInsets={{
            top: layout.marginTop,
            bottom: hasButtons ? layout.marginBottom + PAGE_BUTTONS_HEIGHT : 0,
          }}
          renderPage={renderPage}
          onTurnStart={pageId => onTurnStart(pagesById[pageId])}
          onTurnEnd={pageId => onTurnEnd(pagesById[pageId])}
        />
      )}
    </>
  );
};
