import {clamp} from 'react-native-reanimated';

import type {FoldAnchor, PageSize} from './foldGeometry';

export interface Point {
  x: number;
  y: number;
}

/** 1 turns to the next page and -1 to the previous one. */
export type TurnDirection = 1 | -1;

export interface Drag {
  direction: TurnDirection;
  start: Point;
  pointer: Point;
}

/** The drag distance, in points, after which the page tracks the pointer exactly. */
const CONVERGENCE_DISTANCE = 90;
/** Above the middle, so that a drag at thumb height lifts the bottom corner. */
const ZERO_TILT_HEIGHT_RATIO = 0.33;
const TILT_PER_PAGE_HEIGHT = 1.2;
const COMPLETION_WIDTH_RATIO = 0.3;
/** In points per second. */
const FLICK_VELOCITY = 350;

function getDragDistance({direction, start, pointer}: Drag): number {
  'worklet';
  return (start.x - pointer.x) * direction;
}

/** Forwards, the free edge of the page tracks the pointer. Backwards, the fold does. */
export function getDragProgress({width}: PageSize, drag: Drag): number {
  'worklet';
  const convergenceRatio = clamp(
    getDragDistance(drag) / CONVERGENCE_DISTANCE,
    0,
    1,
  );
  const pointerRatio = clamp(drag.pointer.x / width, 0, 1);
  return drag.direction === 1
    ? (convergenceRatio * (1 - pointerRatio)) / 2
    : 1 - convergenceRatio * pointerRatio;
}

export function getDragAnchor(
  {height}: PageSize,
  {direction, start, pointer}: Drag,
): FoldAnchor {
  'worklet';
  const startRatio = start.y / height - ZERO_TILT_HEIGHT_RATIO;
  const verticalDragRatio = ((start.y - pointer.y) / height) * direction;
  return {
    y: clamp(pointer.y, 0, height),
    tilt: (startRatio + verticalDragRatio) * TILT_PER_PAGE_HEIGHT,
  };
}

/** A flick decides in its own direction. Without one, the distance decides. */
export function shouldCompleteTurn(
  {width}: PageSize,
  drag: Drag,
  velocityX: number,
): boolean {
  'worklet';
  return Math.abs(velocityX) >= FLICK_VELOCITY
    ? velocityX * drag.direction < 0
    : getDragDistance(drag) >= width * COMPLETION_WIDTH_RATIO;
}
