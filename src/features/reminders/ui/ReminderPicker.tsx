import type {FC} from 'react';

import {useServices} from '../../../shared/services';
import {useUpdateUser, useUser} from '../../user-settings';
import {useRequestReminderPermission} from '../hooks/useReminderPermission';

interface ReminderPickerProps {
  onClose: () => void;
}

const DEFAULT_REMINDER_TIME = '09:00';

/** Open while mounted. Saves the chosen time, then requests the notification permission. */
export const ReminderPicker: FC<ReminderPickerProps> = ({onClose}) => {
  const {TimePicker} = useServices();
  const reminderTime = useUser()?.reminderTime;
  const updateUser = useUpdateUser();
  const requestPermission = useRequestReminderPermission();

  const handleConfirm = (time: string): void => {
    onClose();
    updateUser({reminderTime: time});
    requestPermission();
  };

  return (
    <TimePicker
      initialTime={reminderTime ?? DEFAULT_REMINDER_TIME}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
};
