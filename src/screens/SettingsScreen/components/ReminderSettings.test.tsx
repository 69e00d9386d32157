import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createTestDevice} from '../../../../test/createTestDevice';
import {createUser} from '../../../../test/fixtures/home';
import {pressButton} from '../../../../test/userActions';
import type {ReminderPermission} from '../../../shared/services';

async function openSettings(
  reminderTime: string | null,
  permission: ReminderPermission,
) {
  const device = createTestDevice({user: createUser({reminderTime})});
  const {reminders} = device.services;
  reminders.permission = permission;
  await device.launchSignedIn();
  await pressButton('Settings');
  return {device, reminders};
}

async function setReminderSwitch(isOn: boolean) {
  await fireEvent(
    await screen.findByRole('switch', {name: 'Daily reminder'}),
    'valueChange',
    isOn,
  );
}

it('asks for no permission until a time is chosen', async () => {
  const {reminders} = await openSettings(null, 'undetermined');

  await setReminderSwitch(true);

  expect(reminders).toMatchObject({
    permission: 'undetermined',
    scheduledTime: null,
  });
});

it('asks for permission and schedules the chosen time, offline too', async () => {
  const {device, reminders} = await openSettings(null, 'undetermined');
  await device.setOnline(false);
  await setReminderSwitch(true);

  await pressButton(/Pick 08:30/i);

  await waitFor(() =>
    expect(reminders).toMatchObject({
      permission: 'granted',
      scheduledTime: '08:30',
    }),
  );
});

it('stores a changed time in the account', async () => {
  const {device} = await openSettings('09:00', 'granted');
  await pressButton(/^Reminder time/);

  await pressButton(/Pick 08:30/i);

  await waitFor(() => expect(device.home.user.reminderTime).toBe('08:30'));
});

it('cancels the reminders when switched off', async () => {
  const {reminders} = await openSettings('09:00', 'granted');
  await waitFor(() => expect(reminders.scheduledTime).toBe('09:00'));

  await setReminderSwitch(false);

  await waitFor(() => expect(reminders.scheduledTime).toBeNull());
});

it('renews the schedule on foreground', async () => {
  const {device, reminders} = await openSettings('09:00', 'granted');
  await waitFor(() => expect(reminders.scheduledTime).toBe('09:00'));
  reminders.scheduledTime = null;

  await device.returnToForeground();

  expect(reminders.scheduledTime).toBe('09:00');
});

it('links to system settings when permission is denied', async () => {
  const {reminders} = await openSettings('09:00', 'denied');

  await pressButton(/^Notifications are off/);

  expect(reminders.systemSettingsOpenCount).toBe(1);
});

it('schedules and removes the prompt on return with permission', async () => {
  const {device, reminders} = await openSettings('09:00', 'denied');
  await screen.findByText('Notifications are off');
  reminders.permission = 'granted';

  await device.returnToForeground();

  await waitFor(() => expect(reminders.scheduledTime).toBe('09:00'));
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

it('offers to ask for permission on a new phone', async () => {
  const {reminders} = await openSettings('09:00', 'undetermined');

  await pressButton(/^Allow notifications/);

  await waitFor(() => expect(reminders.scheduledTime).toBe('09:00'));
});

it('opens Home when a reminder is pressed', async () => {
  const {reminders} = await openSettings('09:00', 'granted');

  await act(async () => reminders.pressReminder());

  expect(await screen.findByText('Your eight pills')).toBeVisible();
});
