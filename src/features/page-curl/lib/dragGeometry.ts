import {clamp, type Grip, type PageSize} from './foldGeometry';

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

/** The page reaches a finger that started away from its edge after this distance. */
const CATCH_UP_DISTANCE = 90;
/** Above the middle, so that a drag at thumb height lifts the bottom corner. */
const ZERO_TILT_HEIGHT_RATIO = 0.33;
const TILT_PER_PAGE_HEIGHT = 1.2;
const COMPLETION_WIDTH_RATIO = 0.3;
/** In points per second. */
const FLICK_VELOCITY = 350;

function getTravel({direction, start, pointer}: Drag): number {
  'worklet';
  return (start.x - pointer.x) * direction;
}

/** Forwards, the finger holds the free edge of the page. Backwards, it holds the fold. */
export function getDragProgress({width}: PageSize, drag: Drag): number {
  'worklet';
  const catchUpRatio = clamp(getTravel(drag) / CATCH_UP_DISTANCE, 0, 1);
  const pointerRatio = clamp(drag.pointer.x / width, 0, 1);
  return drag.direction === 1
    ? (catchUpRatio * (1 - pointerRatio)) / 2
    : 1 - catchUpRatio * pointerRatio;
}

export function getDragGrip(
  {height}: PageSize,
  {direction, start, pointer}: Drag,
): Grip {
  'worklet';
  const heldRatio = start.y / height - ZERO_TILT_HEIGHT_RATIO;
  const raisedRatio = ((start.y - pointer.y) / height) * direction;
  return {
    y: clamp(pointer.y, 0, height),
    tilt: (heldRatio + raisedRatio) * TILT_PER_PAGE_HEIGHT,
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
    : getTravel(drag) >= width * COMPLETION_WIDTH_RATIO;
}
