import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useServices, type ReminderPermission} from '../../../shared/services';
import {useShowSnackbar} from '../../../shared/ui';

const PERMISSION_QUERY_KEY = ['reminderPermission'];

/** Read from the system on mount and on every foreground, offline too. */
export function useReminderPermissionQuery(): UseQueryResult<ReminderPermission> {
  const {reminders} = useServices();

  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => reminders.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });
}

/** The system shows its dialog only while the permission is undetermined. */
export function useRequestReminderPermission(): () => void {
  const {t} = useTranslation();
  const {reminders} = useServices();
  const queryClient = useQueryClient();
  const showSnackbar = useShowSnackbar();

  return useMutation({
    mutationFn: () => reminders.requestPermission(),
    onSuccess: () =>
      queryClient.invalidateQueries({queryKey: PERMISSION_QUERY_KEY}),
    onError: () => showSnackbar(t('daily.reminders.failed')),
  }).mutate;
}
