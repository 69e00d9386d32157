import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';

import {
  ReminderPicker,
  useReminderPermissionQuery,
  useRequestReminderPermission,
} from '../../../features/reminders';
import {useUpdateUser, useUser} from '../../../features/user-settings';
import {useServices} from '../../../shared/services';
import {
  SettingsGroup,
  SettingsRow,
  Switch,
  useShowSnackbar,
} from '../../../shared/ui';

export const ReminderSettings: FC = () => {
  const {t} = useTranslation();
  const {reminders} = useServices();
  const showSnackbar = useShowSnackbar();
  const reminderTime = useUser()?.reminderTime ?? null;
  const updateUser = useUpdateUser();
  const permission = useReminderPermissionQuery().data;
  const requestPermission = useRequestReminderPermission();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isOn = reminderTime !== null;
  const label = t('daily.reminders.label');

  const handleToggle = (shouldRemind: boolean): void =>
    shouldRemind ? setIsPickerOpen(true) : updateUser({reminderTime: null});

  const handleOpenSystemSettings = (): void => {
    reminders
      .openSystemSettings()
      .catch(() => showSnackbar(t('common.linkError')));
  };

  return (
    <>
      <SettingsGroup caption={t('daily.reminders.group')}>
        <SettingsRow
          icon="bell-outline"
          label={label}
          description={t('daily.reminders.description')}
          control={
            <Switch
              label={label}
              isOn={isOn || isPickerOpen}
              onChange={handleToggle}
            />
          }
        />
        {isOn && (
          <SettingsRow
            icon="clock-outline"
            label={t('daily.reminders.time')}
            description={t('daily.reminders.timeDescription', {
              time: reminderTime,
            })}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        {isOn && permission && permission !== 'granted' && (
          <SettingsRow
            icon="bell-off-outline"
            label={t(`daily.reminders.${permission}.label`)}
            description={t(`daily.reminders.${permission}.description`)}
            onPress={
              permission === 'denied'
                ? handleOpenSystemSettings
                : requestPermission
            }
          />
        )}
      </SettingsGroup>
      {isPickerOpen && (
        <ReminderPicker onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
};
