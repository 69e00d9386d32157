import {memo, type FC, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';

import {useTheme} from '../../../shared/ui';
import {usePageMotion, type PageMotionOptions} from '../hooks/usePageMotion';
import {FoldClip} from './FoldClip';
import {PageBack} from './PageBack';

/** Returns a page's content, without a background. Only the current page's front is interactive. */
export type PageRenderer = (
  pageId: number,
  isInteractive: boolean,
) => ReactNode;

interface TurningPageProps extends PageMotionOptions {
  isCurrent: boolean;
  hasBack: boolean;
  renderPage: PageRenderer;
}

export const TurningPage: FC<TurningPageProps> = memo(
  ({isCurrent, hasBack, renderPage, ...motionOptions}) => {
    const {pageId, size} = motionOptions;
    const {colors} = useTheme();
    const isMotionReduced = useReducedMotion();
    const {progress, fold} = usePageMotion(motionOptions);

    const opacityStyle = useAnimatedStyle(() => ({
      opacity:
        1 - (isMotionReduced ? progress.get() : Math.floor(progress.get())),
    }));

    const front = (
      <View
        testID={isCurrent ? 'current-page' : undefined}
        style={[size, {backgroundColor: colors.readerPage}]}>
        {renderPage(pageId, isCurrent)}
      </View>
    );

    return (
      <Animated.View
        aria-hidden={!isCurrent}
        style={[
          StyleSheet.absoluteFill,
          !isCurrent && styles.inactive,
          opacityStyle,
        ]}>
        {isMotionReduced ? (
          front
        ) : (
          <>
            <FoldClip size={size} fold={fold} side="front">
              {front}
            </FoldClip>
            {hasBack && (
              <PageBack size={size} fold={fold}>
                {renderPage(pageId, false)}
              </PageBack>
            )}
          </>
        )}
      </Animated.View>
    );
  },
);

const styles = StyleSheet.create({inactive: {pointerEvents: 'none'}});
