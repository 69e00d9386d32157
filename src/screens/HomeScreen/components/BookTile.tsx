import type {FC} from 'react';

import type {Home} from '../../../shared/api';

interface BookTileProps {
  home: Home;
}

export const BookTile: FC<BookTileProps> = () => null;
