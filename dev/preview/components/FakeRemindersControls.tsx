import type {ReactElement} from 'react';

import type {ReminderPermission} from '../../../src/shared/services';
import type {FakeReminders} from '../../fakes/FakeReminders';

interface FakeRemindersControlsProps {
  reminders: FakeReminders;
}

export const FakeRemindersControls = ({
  reminders,
}: FakeRemindersControlsProps): ReactElement => {
  const setPermission = (permission: ReminderPermission): void => {
    reminders.permission = permission;
  };

  return (
    <fieldset>
      <legend>Fake reminders</legend>
      <button onClick={() => setPermission('granted')}>Grant permission</button>
      <button onClick={() => setPermission('denied')}>Deny permission</button>
      <button onClick={() => reminders.pressReminder()}>
        Press the reminder
      </button>
    </fieldset>
  );
};
