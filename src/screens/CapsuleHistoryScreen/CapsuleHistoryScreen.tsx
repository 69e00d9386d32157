import type {FC} from 'react';

import type {RouteProps} from '../../shared/routes';
import {Screen, ScreenHeader} from '../../shared/ui';

export const CapsuleHistoryScreen: FC<RouteProps<'CapsuleHistory'>> = () => (
  <Screen header={<ScreenHeader />} />
);
