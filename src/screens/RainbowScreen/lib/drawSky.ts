import {drawRainbow} from '../../../entities/rainbow';
import type {RainbowSlot} from '../../../shared/api';
import {areaTones, palette} from '../../../shared/ui';

const {love, career, money, mind, friendship, family, purpose, creativity} =
  areaTones;
const {accent, cream, ink, white} = palette;

interface Sky {
  /** Gradient stops, top first. */
  lightGradient: [string, string];
  darkGradient: [string, string];
  hillColors: [far: string, near: string];
  treeColor: string;
  /** Drawn behind the rainbow. */
  shapes: string;
}

function drawSun(x: number, y: number, radius: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius * 1.9}" fill="${cream}" opacity=".2"/>
    <circle cx="${x}" cy="${y}" r="${radius * 1.4}" fill="${cream}" opacity=".35"/>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="${accent}"/>`;
}

function drawShape(
  path: string,
  fill: string,
  positions: [x: number, y: number, scale: number][],
): string {
  return positions
    .map(
      ([x, y, scale]) =>
        `<path transform="translate(${x} ${y}) scale(${scale})" d="${path}" fill="${fill}"/>`,
    )
    .join('');
}

const CLOUD_PATH = 'M0 0a12 12 0 0 1 14-11 17 17 0 0 1 32-2 12 12 0 0 1 18 13z';
const STAR_PATH = 'M0-10l2.4 7.6L10 0 2.4 2.4 0 10-2.4 2.4-10 0l7.6-2.4z';
const BIRD_PATH = 'M-11-3q7-5 11 1 4-6 11-1-7-1-11 5-4-6-11-5z';
const TREE_PATH = 'M0-34l8 15H4l8 14H2v9h-4v-9h-10l8-14h-4z';

const SKIES: Record<RainbowSlot, Sky> = {
  morning: {
    lightGradient: [career.light, money.tint],
    darkGradient: [love.dark, career.light],
    hillColors: [mind.light, mind.main],
    treeColor: mind.dark,
    shapes:
      drawSun(200, 250, 30) +
      drawShape(CLOUD_PATH, cream, [
        [8, 168, 1.1],
        [332, 192, 0.8],
      ]) +
      drawShape(BIRD_PATH, career.dark, [
        [318, 126, 1],
        [346, 142, 0.7],
      ]),
  },
  midday: {
    lightGradient: [family.light, friendship.tint],
    darkGradient: [family.dark, family.light],
    hillColors: [friendship.light, mind.main],
    treeColor: mind.dark,
    shapes:
      drawSun(334, 126, 24) +
      drawShape(CLOUD_PATH, white, [
        [10, 176, 0.9],
        [166, 240, 1],
        [296, 206, 1.4],
      ]),
  },
  evening: {
    lightGradient: [purpose.dark, creativity.light],
    darkGradient: [ink, purpose.main],
    hillColors: [creativity.dark, purpose.dark],
    treeColor: ink,
    shapes:
      `<circle cx="336" cy="128" r="38" fill="${cream}" opacity=".1"/><path d="M336 106a22 22 0 1 0 20 32 19 19 0 0 1-20-32z" fill="${cream}"/>` +
      drawShape(STAR_PATH, cream, [
        [48, 150, 0.8],
        [104, 112, 0.45],
        [276, 104, 0.4],
        [372, 196, 0.5],
        [22, 204, 0.35],
      ]) +
      drawShape(STAR_PATH, accent, [[200, 238, 1.3]]),
  },
};

export function drawSky(slot: RainbowSlot, isDark: boolean): string {
  const {lightGradient, darkGradient, hillColors, treeColor, shapes} =
    SKIES[slot];
  const [topColor, bottomColor] = isDark ? darkGradient : lightGradient;
  return `<svg viewBox="0 0 400 320">
    <defs><linearGradient id="sky-${slot}" x2="0" y2="1"><stop offset=".2" stop-color="${topColor}"/><stop offset=".9" stop-color="${bottomColor}"/></linearGradient></defs>
    <rect width="400" height="320" fill="url(#sky-${slot})"/>
    ${shapes}
    <g transform="translate(200 268) scale(1.34)">${drawRainbow()}</g>
    <path d="M0 244q70-22 170 6t230-10v80H0z" fill="${hillColors[0]}"/>
    ${drawShape(TREE_PATH, treeColor, [
      [28, 250, 0.9],
      [50, 256, 0.65],
      [366, 268, 1.05],
    ])}
    <path d="M0 282q90-22 200-4t200-8v50H0z" fill="${hillColors[1]}"/>
  </svg>`;
}
