import {useCallback, useLayoutEffect, useRef} from 'react';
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
  /** Called as a page is released or tapped. It must cause no render, because the animation is running. */
  onTurnStart: (pageId: number) => void;
  /** Called when the animation ends or the next turn starts. It must update `currentPageId`. */
  onTurnEnd: (pageId: number) => void;
}

interface PageTurns {
  /** Owned by the UI thread, so it runs ahead of React until a turn ends. */
  turnState: SharedValue<TurnState>;
  panGesture: PanGesture;
  /** A worklet. */
  turnPage: (direction: TurnDirection) => void;
  /** A worklet with a stable identity. */
  endTurn: () => void;
}

export const DRAG_ACTIVATION_DISTANCE = 8;

export function usePageTurns({
  size,
  pageIds,
  currentPageId,
  onTurnStart,
  onTurnEnd,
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

  const handleTurnEnd = (pageId: number): void => {
    if (!pageIds.includes(pageId)) {
      // The page was removed during the turn.
      turnState.set({currentPageId, drag: null});
    } else if (pageId !== reportedPageId.current) {
      reportedPageId.current = pageId;
      onTurnEnd(pageId);
    }
  };
  // An animation keeps the callback that it started with, which must see the latest props.
  const latestHandleTurnEnd = useRef(handleTurnEnd);
  useLayoutEffect(() => {
    latestHandleTurnEnd.current = handleTurnEnd;
  });
  const reportTurnEnd = useCallback(
    (pageId: number) => latestHandleTurnEnd.current(pageId),
    [],
  );

  const endTurn = useCallback(() => {
    'worklet';
    scheduleOnRN(reportTurnEnd, turnState.get().currentPageId);
  }, [reportTurnEnd, turnState]);

  const findAdjacentPageId = (direction: TurnDirection): number | undefined => {
    'worklet';
    return pageIds[pageIds.indexOf(turnState.get().currentPageId) + direction];
  };

  const turnPage = (direction: TurnDirection): void => {
    'worklet';
    const pageId = findAdjacentPageId(direction);
    if (pageId !== undefined) {
      // Ends a previous turn that is still animating, so that React mounts the pages ahead.
      endTurn();
      scheduleOnRN(onTurnStart, pageId);
      turnState.set({currentPageId: pageId, drag: null});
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
      const {drag} = turnState.get();
      if (drag && !canceled && shouldCompleteTurn(size, drag, velocityX)) {
        turnPage(drag.direction);
      }
      turnState.set({...turnState.get(), drag: null});
    },
  });

  return {turnState, panGesture, turnPage, endTurn};
}
