import type {FC} from 'react';
import Svg, {G, Path} from 'react-native-svg';

import {areaTones} from '../theme';

interface LogoProps {
  width: number;
}

const LEAF_PAIRS = [
  {
    path: 'M2 108Q2 30 30 8L38 58Q30 80 2 108z',
    left: 'mind',
    right: 'friendship',
  },
  {
    path: 'M2 108Q6 38 55 24L63 66Q30 84 2 108z',
    left: 'money',
    right: 'family',
  },
  {
    path: 'M2 108Q14 53 75 47L81 83Q30 90 2 108z',
    left: 'career',
    right: 'purpose',
  },
  {
    path: 'M2 108Q30 74 88 76L90 100Q30 92 2 108z',
    left: 'love',
    right: 'creativity',
  },
] as const;

export const Logo: FC<LogoProps> = ({width}) => (
  <Svg aria-hidden width={width} height={width * 0.6} viewBox="-100 0 200 120">
    {LEAF_PAIRS.map(({path, left, right}) => (
      <G key={path}>
        <Path d={path} fill={areaTones[left].main} transform="scale(-1 1)" />
        <Path d={path} fill={areaTones[right].main} />
      </G>
    ))}
  </Svg>
);
