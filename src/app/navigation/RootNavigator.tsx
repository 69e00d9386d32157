import type {FC} from 'react';

import {useSessionStatus} from '../../features/session';
import {GuestDataProvider} from '../providers/GuestDataProvider';
import {LaunchBackground} from '../providers/LaunchBackground';
import {UserDataProvider} from '../providers/UserDataProvider';
import {BackgroundSync} from '../sync/BackgroundSync';
import {GuestStack} from './GuestStack';
import {PlayerStack} from './PlayerStack';
import {ThemedNavigationContainer} from './ThemedNavigationContainer';

export const RootNavigator: FC = () => {
  const status = useSessionStatus();

  switch (status.phase) {
    case 'restoring':
      return <LaunchBackground />;
    case 'signedOut':
      return (
        <GuestDataProvider>
          <ThemedNavigationContainer>
            <GuestStack />
          </ThemedNavigationContainer>
        </GuestDataProvider>
      );
    case 'signedIn':
      return (
        <UserDataProvider session={status.session}>
          <ThemedNavigationContainer>
            <PlayerStack />
            <BackgroundSync />
          </ThemedNavigationContainer>
        </UserDataProvider>
      );
  }
};
