import type {FC} from 'react';
import {SvgXml} from 'react-native-svg';

import type {PillId} from '../../../shared/api';
import {areaTones, useTheme} from '../../../shared/ui';
import {drawEmblem} from './drawEmblem';

interface PillEmblemProps {
  pillId: PillId;
  size: number;
}

export const PillEmblem: FC<PillEmblemProps> = ({pillId, size}) => {
  const {dark, tint} = areaTones[pillId];
  const xml = drawEmblem(pillId, useTheme().isDark ? tint : dark);

  return <SvgXml aria-hidden xml={xml} width={size} height={size} />;
};
