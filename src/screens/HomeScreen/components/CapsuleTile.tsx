import type {FC} from 'react';

import type {Home} from '../../../shared/api';

interface CapsuleTileProps {
  home: Home;
}

export const CapsuleTile: FC<CapsuleTileProps> = () => null;
