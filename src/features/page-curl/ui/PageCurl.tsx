import {useDeferredValue, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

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
  const {turnState, panGesture, turnPage, endTurn} = usePageTurns(turnOptions);
  const currentIndex = pageIds.indexOf(currentPageId);
  // The first frame waits only for the front of the current page.
  const isFirstRender = useDeferredValue(false, true);
  const preloadedPageCount = isFirstRender ? 0 : PRELOADED_PAGE_COUNT;
  const mountedPageIds = pageIds.filter(
    (_, index) => Math.abs(index - currentIndex) <= preloadedPageCount,
  );
  // The previous page stays interactive until the animation has ended, so an overlay takes its taps.
  const overlayStyle = useAnimatedStyle(() => {
    const isTurning = turnState.get().currentPageId !== currentPageId;
    return {transform: [{translateX: isTurning ? 0 : -size.width}]};
  });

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
            hasBack={!isFirstRender}
            renderPage={renderPage}
            onAnimationEnd={endTurn}
          />
        ))}
        <Animated.View style={[StyleSheet.absoluteFill, overlayStyle]} />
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
