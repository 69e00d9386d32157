import type {FC} from 'react';

import {PaywallRedirect, useIsPillUnlocked} from '../../entities/entitlement';
import type {RouteProps} from '../../shared/routes';
import {AreaTheme} from '../../shared/ui';
import {UnlockedGuide} from './components/UnlockedGuide';

export const GuideScreen: FC<RouteProps<'Guide'>> = ({route: {params}}) => {
  const {pillId} = params;
  const isPillUnlocked = useIsPillUnlocked(pillId);

  return isPillUnlocked ? (
    <AreaTheme pillId={pillId} hasNeutralBackground>
      <UnlockedGuide {...params} />
    </AreaTheme>
  ) : (
    <PaywallRedirect
      offer={{kind: 'pill', pillId}}
      destination={{name: 'Guide', params}}
    />
  );
};
