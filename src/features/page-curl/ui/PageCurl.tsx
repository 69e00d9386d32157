import {useDeferredValue, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {usePageTurns, type PageTurnOptions} from '../hooks/usePageTurns';
import {PageEdgeButton, type EdgeInsets} from './PageEdgeButton';
import {TurningPage, type PageRenderer} from './TurningPage';

interface PageCurlProps extends PageTurnOptions {
  renderPage: PageRenderer;
  /** Keeps the tappable edges clear of controls, whose taps they would take. */
  edgeInsets: EdgeInsets;
}

/** On each side of the current page, so that a second swipe need not wait for React. */
const PRELOADED_PAGE_COUNT = 2;

/** A stack of pages that curl under the finger. Turns run on the UI thread. */
export const PageCurl: FC<PageCurlProps> = ({
  renderPage,
  edgeInsets,
  ...turnOptions
}) => {
  const {size, pageIds, currentPageId} = turnOptions;
  const {turnState, panGesture, turnPage} = usePageTurns(turnOptions);
  const currentIndex = pageIds.indexOf(currentPageId);
  // Deferred, so that mounting a preloaded page delays neither the first frame nor a turn.
  const settledPageId = useDeferredValue<number | null>(currentPageId, null);
  const mountedPageIds = pageIds.filter((_, index) =>
    settledPageId === null
      ? index === currentIndex
      : Math.abs(index - currentIndex) <= 1 ||
        Math.abs(index - pageIds.indexOf(settledPageId)) <=
          PRELOADED_PAGE_COUNT,
  );

  return (
    <GestureDetector gesture={panGesture}>
      <View style={[styles.stack, size]}>
        {mountedPageIds.reverse().map(pageId => (
          <TurningPage
            key={pageId}
            pageId={pageId}
            size={size}
            turnState={turnState}
            isInitiallyTurned={pageId < currentPageId}
            isCurrent={pageId === currentPageId}
            renderPage={renderPage}
          />
        ))}
        <PageEdgeButton
          direction={-1}
          isDisabled={currentIndex === 0}
          insets={edgeInsets}
          onTurn={turnPage}
        />
        <PageEdgeButton
          direction={1}
          isDisabled={currentIndex === pageIds.length - 1}
          insets={edgeInsets}
          onTurn={turnPage}
        />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({stack: {overflow: 'hidden'}});
