import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

import {useOnForeground} from '../../../shared/lib/useOnForeground';
import {useServices} from '../../../shared/services';
import {useShowSnackbar} from '../../../shared/ui';
import {useUser} from '../../user-settings';
import {useReminderPermissionQuery} from './useReminderPermission';

/** Follows `reminderTime`. Each foreground extends the schedule and corrects it after travel. */
export function useReminderSchedule(): void {
  const {t} = useTranslation();
  const {reminders} = useServices();
  const showSnackbar = useShowSnackbar();
  const reminderTime = useUser()?.reminderTime;
  const isPermitted = useReminderPermissionQuery().data === 'granted';

  const showFailure = (): void => showSnackbar(t('daily.reminders.failed'));

  const scheduleReminders = (): void => {
    if (reminderTime && isPermitted) {
      reminders.schedule(reminderTime).catch(showFailure);
    }
  };

  const handleChange = useEffectEvent(() => {
    if (reminderTime === null) {
      reminders.cancel().catch(showFailure);
    } else {
      scheduleReminders();
    }
  });

  useEffect(() => handleChange(), [reminderTime, isPermitted]);
  useOnForeground(scheduleReminders);
}
