import {useLayoutEffect, useRef} from 'react';
import {usePanGesture, type PanGesture} from 'react-native-gesture-handler';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {
  shouldCompleteTurn,
  type Drag,
  type Point,
  type TurnDirection,
} from '../lib/dragGeometry';
import type {PageSize} from '../lib/foldGeometry';

export interface TurnState {
  currentPageId: number;
  drag: (Drag & {draggedPageId: number}) | null;
}

export interface PageTurnOptions {
  size: PageSize;
  /** Ascending, and stable for a page while others are added or removed. */
  pageIds: number[];
  currentPageId: number;
  onPageChange: (pageId: number) => void;
}

interface PageTurns {
  /** Owned by the UI thread, so it runs ahead of React during fast swipes. */
  turnState: SharedValue<TurnState>;
  panGesture: PanGesture;
  /** A worklet. */
  turnPage: (direction: TurnDirection) => void;
}

export const DRAG_ACTIVATION_DISTANCE = 8;

export function usePageTurns({
  size,
  pageIds,
  currentPageId,
  onPageChange,
}: PageTurnOptions): PageTurns {
  const turnState = useSharedValue<TurnState>({currentPageId, drag: null});
  const touchStart = useSharedValue<Point>({x: 0, y: 0});
  const reportedPageId = useRef(currentPageId);

  // Writing a reported page back would undo the swipes made since it was reported.
  useLayoutEffect(() => {
    if (currentPageId !== reportedPageId.current) {
      reportedPageId.current = currentPageId;
      turnState.set({currentPageId, drag: null});
    }
  }, [currentPageId, turnState]);

  const reportPageChange = (pageId: number): void => {
    reportedPageId.current = pageId;
    onPageChange(pageId);
  };

  const findAdjacentPageId = (direction: TurnDirection): number | undefined => {
    'worklet';
    return pageIds[pageIds.indexOf(turnState.get().currentPageId) + direction];
  };

  const turnPage = (direction: TurnDirection): void => {
    'worklet';
    const pageId = findAdjacentPageId(direction);
    if (pageId !== undefined) {
      turnState.set({currentPageId: pageId, drag: null});
      scheduleOnRN(reportPageChange, pageId);
    }
  };

  const panGesture = usePanGesture({
    testID: 'page-pan',
    maxPointers: 1,
    activeOffsetX: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    onBegin: ({x, y}) => {
      'worklet';
      touchStart.set({x, y});
    },
    onActivate: ({x, y}) => {
      'worklet';
      const state = turnState.get();
      const start = touchStart.get();
      const direction = x < start.x ? 1 : -1;
      const targetPageId = findAdjacentPageId(direction);
      if (targetPageId !== undefined) {
        const draggedPageId = Math.min(state.currentPageId, targetPageId);
        turnState.set({
          ...state,
          drag: {draggedPageId, direction, start, pointer: {x, y}},
        });
      }
    },
    onUpdate: ({x, y}) => {
      'worklet';
      const state = turnState.get();
      if (state.drag) {
        turnState.set({...state, drag: {...state.drag, pointer: {x, y}}});
      }
    },
    onDeactivate: ({canceled, velocityX}) => {
      'worklet';
      const state = turnState.get();
      turnState.set({...state, drag: null});
      if (
        state.drag &&
        !canceled &&
        shouldCompleteTurn(size, state.drag, velocityX)
      ) {
        turnPage(state.drag.direction);
      }
    },
  });

  return {turnState, panGesture, turnPage};
}
