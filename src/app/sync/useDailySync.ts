import {StackActions} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useAccess} from '../../entities/entitlement';
import {useHomeQuery} from '../../entities/home';
import {getSlotAt, refreshRainbow} from '../../entities/rainbow';
import {useReminderSchedule} from '../../features/reminders';
import {useCurrentTime} from '../../shared/lib/useCurrentTime';
import {useRootNavigation} from '../../shared/routes';
import {useServices} from '../../shared/services';

/** Keeps reminders and a visible Rainbow current, and opens Home when a reminder is pressed. */
export function useDailySync(): void {
  const queryClient = useQueryClient();
  const navigation = useRootNavigation();
  const {reminders} = useServices();
  const {isPaid} = useAccess();
  const date = useHomeQuery().data?.date;
  const slot = getSlotAt(useCurrentTime());

  useReminderSchedule();

  useEffect(() => {
    void refreshRainbow(queryClient);
  }, [date, slot, isPaid, queryClient]);

  useEffect(
    () =>
      reminders.onPress(() => {
        if (navigation.canGoBack()) {
          navigation.dispatch(StackActions.popToTop());
        }
      }),
    [reminders, navigation],
  );
}
