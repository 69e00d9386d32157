import {useEffect, useEffectEvent} from 'react';

import {useUpdateUser, useUser} from '../../features/user-settings';
import {getDeviceTimezone} from '../../shared/lib/getDeviceTimezone';
import {useOnForeground} from '../../shared/lib/useOnForeground';

/** Reports a changed device time zone at launch and on foreground. */
export function useTimezoneSync(): void {
  const user = useUser();
  const updateUser = useUpdateUser();

  const reportTimezone = (): void => {
    const timezone = getDeviceTimezone();
    if (user && user.timezone !== timezone) {
      updateUser({timezone});
    }
  };
  const handleUserLoad = useEffectEvent(reportTimezone);

  useEffect(() => handleUserLoad(), [user?.id]);
  useOnForeground(reportTimezone);
}
