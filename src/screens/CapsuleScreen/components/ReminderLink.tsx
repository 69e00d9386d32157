import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';

import {
  ReminderPicker,
  useReminderPermissionQuery,
} from '../../../features/reminders';
import {useUser} from '../../../features/user-settings';
import {useRootNavigation} from '../../../shared/routes';
import {Button} from '../../../shared/ui';

/** Offers a reminder while there is none, and confirms one that is set here. */
export const ReminderLink: FC = () => {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const reminderTime = useUser()?.reminderTime;
  const isDenied = useReminderPermissionQuery().data === 'denied';
  const [wasOffOnMount] = useState(reminderTime === null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (reminderTime === null) {
    return (
      <>
        <Button
          label={t('daily.capsule.setReminder')}
          icon="bell-outline"
          appearance="link"
          onPress={() => setIsPickerOpen(true)}
        />
        {isPickerOpen && (
          <ReminderPicker onClose={() => setIsPickerOpen(false)} />
        )}
      </>
    );
  }

  if (!wasOffOnMount || reminderTime === undefined) {
    return null;
  }
  return (
    <Button
      label={
        isDenied
          ? t('daily.reminders.denied.label')
          : t('daily.reminders.timeDescription', {time: reminderTime})
      }
      icon={isDenied ? 'bell-off-outline' : 'bell-outline'}
      appearance="link"
      onPress={() => navigation.navigate('Settings')}
    />
  );
};
