import {areaTones, palette} from '../theme';

const {love, career, mind, friendship, family, purpose, creativity} = areaTones;
const {accent, cream, ink} = palette;

function drawStar(
  x: number,
  y: number,
  scale: number,
  fill: string = cream,
): string {
  return `<path transform="translate(${x} ${y}) scale(${scale})" d="M0-10l2.4 7.6L10 0 2.4 2.4 0 10-2.4 2.4-10 0l7.6-2.4z" fill="${fill}"/>`;
}

function drawScene(
  id: string,
  skyTop: string,
  skyBottom: string,
  shapes: string,
): string {
  return `<svg viewBox="0 0 200 200">
    <defs><linearGradient id="${id}" x2="0" y2="1"><stop offset="0" stop-color="${skyTop}"/><stop offset=".8" stop-color="${skyBottom}"/></linearGradient></defs>
    <rect width="200" height="200" fill="${skyBottom}"/>
    <rect width="200" height="200" fill="url(#${id})"/>
    <circle cx="100" cy="104" r="74" fill="${cream}" opacity=".12"/>
    <circle cx="100" cy="104" r="56" fill="${cream}" opacity=".16"/>
    ${shapes}
  </svg>`;
}

export const spotScenes = {
  offline: drawScene(
    'spot-offline',
    family.dark,
    family.light,
    `
    <path d="M126 36a22 22 0 1 0 20 32 19 19 0 0 1-20-32z" fill="${accent}"/>
    ${drawStar(62, 46, 0.7)}${drawStar(168, 92, 0.45)}
    <path d="M8 100a12 12 0 0 1 14-11 17 17 0 0 1 32-2 12 12 0 0 1 18 13z" fill="${family.tint}" opacity=".85"/>
    <path d="M0 142q20-10 40 0t40 0 40 0 40 0 40 0v58H0z" fill="${family.main}"/>
    <g transform="rotate(-5 100 140)">
      <path d="M100 88l27 44H73z" fill="${cream}"/><path d="M100 88l27 44h-27z" fill="${love.light}"/>
      <path d="M44 118l56 13 56-13-26 44H70z" fill="${cream}"/><path d="M100 131l30 31H70z" fill="${family.tint}"/>
    </g>
    <path d="M-15 162q25-13 50 0t50 0 50 0 50 0 50 0v38H-15z" fill="${family.main}"/>
    <path d="M-15 162q25-13 50 0t50 0 50 0 50 0 50 0v38H-15z" fill="${family.dark}" opacity=".45"/>
    <path d="M0 186q30-14 60 0t60 0 60 0 60 0v14H0z" fill="${family.dark}"/>`,
  ),
  error: drawScene(
    'spot-error',
    career.main,
    career.tint,
    `
    <path d="M0 158q50-26 104-4t96-10v56H0z" fill="${mind.light}"/>
    <path d="M58 184l3-58h9l4 58z" fill="${career.dark}"/>
    <g fill="${mind.main}"><circle cx="44" cy="120" r="21"/><circle cx="66" cy="100" r="27"/></g>
    <circle cx="84" cy="122" r="20" fill="${mind.dark}"/>
    <path d="M148 38l8 42-52 24 4-56z" fill="${cream}"/>
    <path d="M148 38l8 42-25-16zM131 64l-27 40 4-56z" fill="${love.main}"/>
    <path d="M104 104c-16 22-52 20-50 4s34-8 34 12 22 14 30 26" fill="none" stroke="${cream}" stroke-width="2.5" stroke-linecap="round"/>
    <path d="M112 152l12-14 3 11-17-8z" fill="${love.main}"/>
    ${drawStar(56, 50, 0.6)}
    <path d="M0 182q60-16 110-2t90-4v24H0z" fill="${mind.dark}"/>`,
  ),
  empty: drawScene(
    'spot-empty',
    friendship.dark,
    friendship.main,
    `
    <rect y="156" width="200" height="44" fill="${friendship.dark}"/>
    <path d="M24 118h152l6 50q-50-6-82 4-32-10-82-4z" fill="${love.main}"/>
    <path d="M100 116q-26-18-64-10l-8 52q44-8 72 8z" fill="${cream}"/>
    <path d="M100 116q26-18 64-10l8 52q-44-8-72 8z" fill="${friendship.tint}"/>
    <path d="M100 116q14-28 44-32l6 52q-34 4-50 30z" fill="${cream}"/>
    <path d="M96 166h9v24l-4.5-5-4.5 5z" fill="${accent}"/>
    ${drawStar(88, 66, 1.9, accent)}${drawStar(132, 48, 0.7)}${drawStar(50, 80, 0.5)}`,
  ),
  locked: drawScene(
    'spot-locked',
    purpose.dark,
    purpose.main,
    `
    <path d="M0 150q40-26 84-6t116-12v68H0z" fill="${purpose.light}"/>
    <path d="M0 168q90-18 200 0v32H0z" fill="${purpose.dark}"/>
    <path d="M68 168h64l26 32H42z" fill="${accent}" opacity=".4"/>
    <path d="M62 168V90a38 38 0 0 1 76 0v78z" fill="${accent}"/>
    <path d="M68 165V90a32 32 0 0 1 64 0v75z" fill="${love.main}"/>
    <path d="M100 58a32 32 0 0 1 32 32v75h-32z" fill="${love.dark}" opacity=".35"/>
    <g fill="${cream}"><circle cx="100" cy="108" r="9"/><path d="M96 112h8l4 22H92z"/></g>
    ${drawStar(42, 72, 0.8)}${drawStar(156, 62, 0.55)}${drawStar(100, 26, 0.45)}`,
  ),
  mail: drawScene(
    'spot-mail',
    love.main,
    love.tint,
    `
    <path d="M0 168q44-24 96-6t104-8v46H0z" fill="${love.main}"/>
    <path d="M0 186q60-16 110-2t90-4v20H0z" fill="${love.dark}"/>
    <g transform="rotate(-9 100 104)">
      <path d="M62 100Q26 96 18 62q16 10 26 8-4-6-4-14 20 14 28 34zM138 100q36-4 44-38-16 10-26 8 4-6 4-14-20 14-28 34z" fill="${love.dark}"/>
      <rect x="56" y="76" width="88" height="60" rx="6" fill="${cream}"/>
      <path d="M58 78h84l-42 36z" fill="${accent}"/>
      <circle cx="100" cy="111" r="9" fill="${love.main}"/>
    </g>
    ${drawStar(98, 38, 0.8)}${drawStar(168, 124, 0.5)}`,
  ),
  writing: drawScene(
    'spot-writing',
    creativity.dark,
    creativity.main,
    `
    <rect y="160" width="200" height="40" fill="${creativity.dark}"/>
    <path d="M84 164l84-6 16 26-96 8z" fill="${cream}"/>
    <path d="M108 171l50-4M112 180l34-3" stroke="${creativity.light}" stroke-width="3" stroke-linecap="round"/>
    <path d="M78 128Q82 54 152 34q0 28-18 42l-12 2 6 6q-16 26-44 32z" fill="${cream}"/>
    <path d="M76 136Q100 74 152 34q0 28-18 42l-12 2 6 6q-16 26-42 32l-6 20z" fill="${accent}"/>
    <path d="M64 130h28v10q12 4 12 16v18H52v-18q0-12 12-16z" fill="${ink}"/>
    <rect x="64" y="150" width="28" height="15" rx="3" fill="${creativity.light}"/>
    ${drawStar(54, 72, 0.9)}${drawStar(158, 110, 0.6)}`,
  ),
};
