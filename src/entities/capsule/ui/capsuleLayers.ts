import {areaTones, palette} from '../../../shared/ui';

const {love, purpose} = areaTones;
const {accent, cream} = palette;

function drawLayer(shapes: string): string {
  return `<svg viewBox="0 0 200 200">${shapes}</svg>`;
}

/** SVG documents that stack into the toy capsule. Each moves separately. */
export const capsuleLayers = {
  halo: drawLayer(`
    <circle cx="100" cy="100" r="98" fill="${cream}" opacity=".07"/>
    <circle cx="100" cy="100" r="77" fill="${cream}" opacity=".08"/>
    <circle cx="28" cy="40" r="3" fill="${cream}"/>
    <circle cx="175" cy="150" r="4.5" fill="${accent}"/>
    <path d="M168 30l2 7 7 2-7 2-2 7-2-7-7-2 7-2z" fill="${purpose.light}"/>
    <circle cx="22" cy="146" r="2" fill="${love.light}"/>`),
  star: drawLayer(`
    <circle cx="100" cy="100" r="21" fill="${accent}" opacity=".16"/>
    <path d="M100 74l6.5 19.5L126 100l-19.5 6.5L100 126l-6.5-19.5L74 100l19.5-6.5z" fill="${accent}"/>
    <path d="M100 74v26H74l19.5-6.5z" fill="${cream}" opacity=".45"/>`),
  lid: drawLayer(`
    <path d="M48 100a52 52 0 0 1 104 0z" fill="${purpose.light}" opacity=".55"/>
    <path d="M118 51a52 52 0 0 1 34 49h-15q0-31-19-49z" fill="${purpose.main}" opacity=".35"/>
    <path d="M62 86q5-17 22-24" fill="none" stroke="${cream}" stroke-width="6" stroke-linecap="round"/>`),
  base: drawLayer(`
    <path d="M48 100a52 52 0 0 0 104 0z" fill="${love.main}"/>
    <path d="M100 152a52 52 0 0 0 52-52h-17q-2 37-35 52z" fill="${love.dark}" opacity=".28"/>
    <rect x="44" y="95" width="112" height="10" rx="5" fill="${love.light}"/>`),
};
