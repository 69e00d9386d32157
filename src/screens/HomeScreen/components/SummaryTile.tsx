import type {FC} from 'react';

import type {Home} from '../../../shared/api';

interface SummaryTileProps {
  home: Home;
}

export const SummaryTile: FC<SummaryTileProps> = () => null;
