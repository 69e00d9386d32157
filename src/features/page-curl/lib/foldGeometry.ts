import {clamp} from 'react-native-reanimated';

export interface PageSize {
  width: number;
  height: number;
}

/** Where, and at what angle, a page is dragged. Its spine is its left edge. */
export interface FoldAnchor {
  y: number;
  /** In radians. A positive tilt lifts the bottom corner first. */
  tilt: number;
}

/** A straight line across the page. Its normal points to the lifted side. */
export interface Fold {
  /** Of the normal, in radians clockwise from the x axis. */
  angle: number;
  /** From the centre of the page to the line, along the normal. */
  offset: number;
  /** How high the paper arches: 0 at both ends of a turn, and at most 1. */
  elevation: number;
}

const MAX_TILT = Math.PI / 7;

/** The tilt builds up over this part of a turn, so that a corner does not jump at the start. */
const TILT_RAMP_PROGRESS = 0.12;

/**
 * At `progress` 0 the page lies flat, and at 1 it is mirrored across its spine. In between, its free
 * edge crosses `anchor.y` at x = width × (1 − 2 × progress), and the whole spine stays flat.
 */
export function getFold(
  {width, height}: PageSize,
  anchor: FoldAnchor,
  progress: number,
): Fold {
  'worklet';
  const edgeDisplacement = 2 * width * progress;
  const spineDistance = width - edgeDisplacement / 2;
  const tilt =
    clamp(anchor.tilt, -MAX_TILT, MAX_TILT) *
    Math.min(progress / TILT_RAMP_PROGRESS, 1) *
    (1 - progress ** 2);
  const angle = clamp(
    tilt,
    -Math.atan2(spineDistance, anchor.y),
    Math.atan2(spineDistance, height - anchor.y),
  );
  // The mirrored edge leans by twice the angle of the fold.
  const foldX = width - edgeDisplacement / (1 + 1 / Math.cos(2 * angle));
  const normalX = Math.cos(angle);
  const normalY = Math.sin(angle);
  const offset =
    (foldX - width / 2) * normalX + (anchor.y - height / 2) * normalY;
  const cornerOffset = (width * normalX + height * Math.abs(normalY)) / 2;
  const arcLength = Math.min(cornerOffset - offset, 2 * spineDistance);
  return {angle, offset, elevation: clamp(arcLength / (width / 2), 0, 1)};
}

/** Avoids exponent notation for the small angles at both ends of a turn. */
export function formatAngle(radians: number): string {
  'worklet';
  return `${radians.toFixed(6)}rad`;
}
