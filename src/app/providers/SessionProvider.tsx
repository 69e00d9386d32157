import {useEffect, useState, type FC, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import {
  createSessionManager,
  SessionManagerContext,
} from '../../features/session';
import {useServices} from '../../shared/services';
import {useShowSnackbar} from '../../shared/ui';

export const SessionProvider: FC<PropsWithChildren> = ({children}) => {
  const {t} = useTranslation();
  const services = useServices();
  const showSnackbar = useShowSnackbar();
  const [sessionManager] = useState(() =>
    createSessionManager(services, () =>
      showSnackbar(t('common.storageError')),
    ),
  );

  useEffect(() => {
    void sessionManager.restoreSession();
  }, [sessionManager]);

  return (
    <SessionManagerContext value={sessionManager}>
      {children}
    </SessionManagerContext>
  );
};
