import {areaTones, palette} from '../../../shared/ui';

const {career, creativity, love, mind, purpose} = areaTones;
const {accent, cream, ink} = palette;

export const welcomeScene = `<svg viewBox="0 0 400 300">
  <defs>
    <linearGradient id="welcome-sky" x2="0" y2="1"><stop stop-color="${purpose.dark}"/><stop offset=".7" stop-color="${purpose.main}"/><stop offset="1" stop-color="${creativity.light}"/></linearGradient>
    <linearGradient id="welcome-daylight" x2="0" y2="1"><stop stop-color="${cream}"/><stop offset="1" stop-color="${accent}"/></linearGradient>
    <linearGradient id="welcome-beam" x2="0" y2="1"><stop stop-color="${accent}" stop-opacity=".9"/><stop offset="1" stop-color="${accent}" stop-opacity=".1"/></linearGradient>
  </defs>
  <rect width="400" height="210" fill="url(#welcome-sky)"/>
  <g id="stars" fill="${cream}"><path d="M140 40l2 8 8 2-8 2-2 8-2-8-8-2 8-2zM318 70l1.5 6 6 1.5-6 1.5-1.5 6-1.5-6-6-1.5 6-1.5z"/><circle cx="30" cy="34" r="1.4"/><circle cx="190" cy="22" r="1.2"/><circle cx="286" cy="30" r="1.6"/><circle cx="372" cy="26" r="1.2"/><circle cx="122" cy="104" r="1.2"/><circle cx="366" cy="124" r="1.4"/><circle cx="26" cy="122" r="1.2"/></g>
  <path id="moon" d="M102 52a26 26 0 1 0 20 38 22 22 0 0 1-20-38z" fill="${cream}"/>
  <circle cx="232" cy="160" r="104" fill="${cream}" opacity=".06"/><circle cx="232" cy="160" r="80" fill="${cream}" opacity=".09"/>
  <g id="dunes"><path d="M0 190q50-10 84-34 60 40 150 40 70-4 108-36 30 20 58 24v116H0z" fill="${purpose.light}"/><path d="M84 156q-4 30-44 56H0v-22q50-10 84-34zM342 160q0 30-40 50l-68-14q70-4 108-36z" fill="${purpose.main}" opacity=".55"/><path d="M0 212q90-22 190 4t210-8v92H0z" fill="${purpose.main}"/></g>
  <path d="M0 262q110-40 230-6t170-4v48H0z" fill="${purpose.dark}" opacity=".55"/>
  <path d="M206 228h52l-22 72H84z" fill="url(#welcome-beam)"/>
  <g id="door"><path d="M199 230v-92a33 33 0 0 1 66 0v92z" fill="${purpose.dark}"/><path d="M206 229v-91a26 26 0 0 1 52 0v91z" fill="url(#welcome-daylight)"/><circle cx="238" cy="178" r="11" fill="${career.main}"/><path d="M206 196q14-16 28-6t24 0v39h-52z" fill="${mind.light}"/><path d="M206 214q26-16 52-6v21h-52z" fill="${mind.main}"/><path d="M265 230v-94q4-22 26-20v126z" fill="${love.main}"/><circle cx="284" cy="186" r="2.6" fill="${accent}"/></g>
  <g id="traveller" fill="${ink}"><path d="M168 268l-34 26h20l28-26z" opacity=".3"/><circle cx="177" cy="219" r="6.5"/><path d="M171 227h12l6 29h-25z"/><path d="M171 254h4v15h-4zM179 254h4v15h-4z"/><path d="M183 226v5h-12q-10 8-20 2 10 0 19-7z" fill="${love.main}"/></g>
  <g id="plants" fill="${purpose.dark}"><path d="M350 300q-26-20-30-46 22 14 30 36-6-34 4-58 10 26 3 58 10-24 32-32-8 28-32 42z"/><path d="M34 300q-18-12-22-30 16 8 22 22-2-22 5-36 6 18 0 36 8-14 22-16-8 16-22 24z"/></g>
</svg>`;
