import {areaTones} from '../../../shared/ui';

const BAND_PILL_IDS = ['love', 'career', 'money', 'friendship'] as const;

/** Returns SVG shapes of outer radius 100, centred on the origin. */
export function drawRainbow(): string {
  return BAND_PILL_IDS.map((pillId, index) => {
    const radius = 93 - index * 16;
    return `<path d="M${-radius} 0a${radius} ${radius} 0 0 1 ${radius * 2} 0" fill="none" stroke="${areaTones[pillId].main}" stroke-width="14"/>`;
  }).join('');
}
