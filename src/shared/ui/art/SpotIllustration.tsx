import type {FC} from 'react';
import {useWindowDimensions} from 'react-native';

import {ArchFrame} from './ArchFrame';
import {spotScenes} from './spotScenes';
import {SvgPicture} from './SvgPicture';

export type SpotIllustrationName = keyof typeof spotScenes;

interface SpotIllustrationProps {
  name: SpotIllustrationName;
  /** Fraction of the window height. */
  heightRatio: number;
}

export const SpotIllustration: FC<SpotIllustrationProps> = ({
  name,
  heightRatio,
}) => {
  const size = Math.round(useWindowDimensions().height * heightRatio);

  return (
    <ArchFrame width={size} height={size}>
      <SvgPicture xml={spotScenes[name]} />
    </ArchFrame>
  );
};
