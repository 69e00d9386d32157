import type {FC} from 'react';
import {SvgXml} from 'react-native-svg';

import {palette} from '../../../shared/ui';
import {drawRainbow} from './drawRainbow';

interface RainbowArcsProps {
  /** The width. The height is half of it. */
  size: number;
}

const ARCS_XML = `<svg viewBox="-100 -100 200 100">${drawRainbow()}<path d="M-26 0a26 26 0 0 1 52 0z" fill="${palette.accent}"/></svg>`;

export const RainbowArcs: FC<RainbowArcsProps> = ({size}) => (
  <SvgXml aria-hidden xml={ARCS_XML} width={size} height={size / 2} />
);
