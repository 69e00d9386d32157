import {
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import {getDragAnchor, getDragProgress} from '../lib/dragGeometry';
import {
  getFold,
  type Fold,
  type FoldAnchor,
  type PageSize,
} from '../lib/foldGeometry';
import type {TurnState} from './usePageTurns';

export interface PageMotionOptions {
  pageId: number;
  size: PageSize;
  turnState: SharedValue<TurnState>;
  isInitiallyTurned: boolean;
  /** A worklet. Also called when the animation is interrupted or the page is unmounted. */
  onAnimationEnd: () => void;
}

interface PageMotion {
  /** 0 while the page lies flat, and 1 once it is turned. */
  progress: DerivedValue<number>;
  fold: DerivedValue<Fold>;
}

const MIN_DURATION_MS = 220;
const FULL_TURN_DURATION_MS = 560;

/** Each page animates itself, so several can turn concurrently and none is reset when a turn ends. */
export function usePageMotion({
  pageId,
  size,
  turnState,
  isInitiallyTurned,
  onAnimationEnd,
}: PageMotionOptions): PageMotion {
  const progress = useSharedValue(isInitiallyTurned ? 1 : 0);
  // A tap turns the page by its bottom corner.
  const anchor = useSharedValue<FoldAnchor>({y: size.height * 0.8, tilt: 0.35});

  useAnimatedReaction(
    () => {
      const {currentPageId, drag} = turnState.get();
      const idleProgress = pageId < currentPageId ? 1 : 0;
      return drag?.draggedPageId === pageId ? drag : idleProgress;
    },
    (target, previousTarget) => {
      if (typeof target !== 'number') {
        progress.set(getDragProgress(size, target));
        anchor.set(getDragAnchor(size, target));
      } else if (target !== (previousTarget ?? progress.get())) {
        const distance = Math.abs(target - progress.get());
        const timing = {
          duration: Math.max(FULL_TURN_DURATION_MS * distance, MIN_DURATION_MS),
          easing: Easing.out(Easing.quad),
          reduceMotion: ReduceMotion.Never,
        };
        progress.set(
          withTiming(target, timing, () => {
            // This callback runs before the animation's last frame is drawn.
            requestAnimationFrame(onAnimationEnd);
          }),
        );
      }
    },
  );

  const fold = useDerivedValue(() =>
    getFold(size, anchor.get(), progress.get()),
  );

  return {progress, fold};
}
