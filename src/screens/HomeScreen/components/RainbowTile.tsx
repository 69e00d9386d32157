import type {FC} from 'react';

import type {Home} from '../../../shared/api';

interface RainbowTileProps {
  home: Home;
}

export const RainbowTile: FC<RainbowTileProps> = () => null;
