import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type FC, type PropsWithChildren} from 'react';
import {Provider as ReduxProvider} from 'react-redux';

import {ActiveSessionContext, type ActiveSession} from '../../features/session';
import {ApiContext} from '../../shared/api';
import {loadUserData, type UserData} from '../store/loadUserData';
import {LaunchBackground} from './LaunchBackground';

interface UserDataProviderProps extends PropsWithChildren {
  session: ActiveSession;
}

export const UserDataProvider: FC<UserDataProviderProps> = ({
  session,
  children,
}) => {
  const [userData, setUserData] = useState<UserData>();

  useEffect(() => {
    void loadUserData(session).then(setUserData);
  }, [session]);

  useEffect(() => userData?.startQueue(), [userData]);

  if (!userData) {
    return <LaunchBackground />;
  }
  return (
    <ActiveSessionContext value={session}>
      <ApiContext value={userData.api}>
        <QueryClientProvider client={userData.queryClient}>
          <ReduxProvider store={userData.store}>{children}</ReduxProvider>
        </QueryClientProvider>
      </ApiContext>
    </ActiveSessionContext>
  );
};
