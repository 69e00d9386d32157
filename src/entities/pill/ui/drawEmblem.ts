import type {PillId} from '../../../shared/api';
import {areaTones, palette} from '../../../shared/ui';

/** Returns the emblem's SVG. `contrast` is the tone that must stand out from the background. */
export function drawEmblem(pillId: PillId, contrast: string): string {
  const {main, light} = areaTones[pillId];
  const {accent, cream} = palette;
  const shapesByPill: Record<PillId, string> = {
    love: `
      <path d="M48 84C20 64 10 50 10 36a20 20 0 0 1 38-8z" fill="${main}"/>
      <path d="M48 84c28-20 38-34 38-48a20 20 0 0 0-38-8z" fill="${contrast}"/>
      <path d="M28 28l2.5 7.5L38 38l-7.5 2.5L28 48l-2.5-7.5L18 38l7.5-2.5z" fill="${cream}"/>`,
    career: `
      <circle cx="28" cy="34" r="15" fill="${accent}"/>
      <path d="M8 84V66h24v18z" fill="${light}"/>
      <path d="M32 84V52h26v32z" fill="${main}"/>
      <path d="M58 84V38h28v46z" fill="${contrast}"/>
      <path d="M68 38V8h3v30z" fill="${contrast}"/>
      <path d="M71 8l19 8-19 8z" fill="${main}"/>`,
    money: `
      <path d="M48 40Q26 38 24 16q24 2 24 24z" fill="${contrast}"/>
      <path d="M48 36Q50 10 74 8q-2 26-26 28z" fill="${main}"/>
      <circle cx="48" cy="61" r="26" fill="${light}"/>
      <path d="M48 35a26 26 0 0 1 0 52z" fill="${main}"/>
      <path d="M48 48l13 13-13 13-13-13z" fill="${contrast}"/>`,
    mind: `
      <ellipse cx="48" cy="73" rx="36" ry="13" fill="${contrast}"/>
      <ellipse cx="45" cy="50" rx="26" ry="11" fill="${main}" transform="rotate(-6 45 50)"/>
      <ellipse cx="50" cy="31" rx="17" ry="8.5" fill="${light}" transform="rotate(7 50 31)"/>
      <circle cx="48" cy="15" r="7.5" fill="${accent}"/>`,
    friendship: `
      <path d="M4 46h42v14a21 21 0 0 1-42 0z" fill="${main}" transform="rotate(9 25 60)"/>
      <path d="M50 46h42v14a21 21 0 0 1-42 0z" fill="${contrast}" transform="rotate(-9 71 60)"/>
      <path d="M28 36q-7-8 0-14t2-12M68 36q7-8 0-14t-2-12" fill="none" stroke="${light}" stroke-width="5" stroke-linecap="round"/>
      <path d="M48 18l3 8 8 3-8 3-3 8-3-8-8-3 8-3z" fill="${accent}"/>`,
    family: `
      <circle cx="74" cy="30" r="17" fill="${light}"/>
      <path d="M10 84V44l26-26 26 26v40z" fill="${main}"/>
      <path d="M54 84V58l17-16 17 16v26z" fill="${contrast}"/>
      <path d="M27 84V66a9 9 0 0 1 18 0v18z" fill="${accent}"/>
      <circle cx="36" cy="42" r="5" fill="${cream}"/>
      <rect x="66" y="62" width="10" height="10" rx="2" fill="${cream}"/>`,
    purpose: `
      <circle cx="48" cy="48" r="31" fill="${light}"/>
      <path d="M48 4l11 33 33 11-33 11-11 33-11-33L4 48l33-11z" fill="${main}"/>
      <path d="M48 4l11 33-11 11zM92 48L59 59 48 48zM48 92L37 59l11-11zM4 48l33-11 11 11z" fill="${contrast}"/>
      <circle cx="48" cy="48" r="6" fill="${accent}"/>`,
    creativity: `
      <path d="M48 48V6a21 21 0 0 1 0 42z" fill="${main}"/>
      <path d="M48 48h42a21 21 0 0 1-42 0z" fill="${contrast}"/>
      <path d="M48 48v42a21 21 0 0 1 0-42z" fill="${main}"/>
      <path d="M48 48H6a21 21 0 0 1 42 0z" fill="${light}"/>
      <circle cx="48" cy="48" r="7" fill="${accent}"/>`,
  };
  return `<svg viewBox="0 0 96 96">${shapesByPill[pillId]}</svg>`;
}
