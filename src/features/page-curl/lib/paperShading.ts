import {areaTones, palette} from '../../../shared/ui';

/** Offset 0 is on the fold. */
export type GradientStop = [offset: number, color: string, opacity: number];

interface PaperShading {
  /** Laid over the page colour. */
  backTint: string;
  /** The curve of the back: dark where it turns away, then a highlight. */
  backStops: GradientStop[];
  nextPageShadowStops: GradientStop[];
  /** What the lifted part casts on the flat part. */
  boxShadow: string;
}

const {black, ink, white} = palette;
const sepia = areaTones.money.dark;

function createShadowStops(color: string, opacity: number): GradientStop[] {
  return [0, 0.15, 0.3, 0.5, 0.75, 1].map(offset => [
    offset,
    color,
    opacity * (1 - offset) ** 2.4,
  ]);
}

function createBackStops(
  shadeColor: string,
  shadeOpacity: number,
  highlightOpacity: number,
): GradientStop[] {
  return [
    [0, shadeColor, shadeOpacity],
    [0.03, shadeColor, shadeOpacity * 0.62],
    [0.09, shadeColor, shadeOpacity * 0.26],
    [0.17, shadeColor, 0],
    [0.171, white, 0],
    [0.25, white, highlightOpacity * 0.8],
    [0.31, white, highlightOpacity],
    [0.39, white, highlightOpacity * 0.8],
    [0.55, white, highlightOpacity * 0.38],
    [0.76, white, highlightOpacity * 0.1],
    [1, white, 0],
  ];
}

export const lightPaperShading: PaperShading = {
  backTint: `${sepia}0F`,
  backStops: createBackStops(sepia, 0.36, 0.75),
  nextPageShadowStops: createShadowStops(ink, 0.55),
  boxShadow: `0 0 28px ${ink}52, 0 0 3px ${ink}33`,
};

export const darkPaperShading: PaperShading = {
  backTint: `${areaTones.purpose.light}1F`,
  backStops: createBackStops(black, 0.42, 0.13),
  nextPageShadowStops: createShadowStops(black, 0.85),
  boxShadow: `0 0 28px ${black}B3, 0 0 3px ${black}80`,
};
