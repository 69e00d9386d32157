import {pressButton} from '../flows/quiz';
import {test} from '../support';

const CAPSULE_TILE = /^Today’s capsule,/;

test('Capsule', async ({page, account, signIn, setTime, captureScreen}) => {
  const doneCheckbox = page.getByRole('checkbox', {name: 'Done'});
  await setTime('2027-01-11T09:00:00Z');
  await signIn();
  await page.getByText('3 of 3 left this week').waitFor();
  await captureScreen('daily-home');
  await pressButton(page, CAPSULE_TILE);
  await doneCheckbox.waitFor();
  await captureScreen('capsule-general');

  await account.submitAttempt({pillId: 'love'});
  await setTime('2027-01-12T09:00:00Z');
  await page.reload();
  await pressButton(page, CAPSULE_TILE);
  await doneCheckbox.click();
  await captureScreen('capsule');
  await pressButton(page, 'Set a daily reminder');
  await pressButton(page, 'OK');
  await page.getByText('Every day at 09:00').waitFor();
  await captureScreen('capsule-reminder-set');
  await pressButton(page, 'Back');
  await captureScreen('daily-home-done');

  await setTime('2027-01-13T09:00:00Z');
  await account.api.put('/capsules/today');
  await setTime('2027-01-14T18:00:00Z');
  await page.reload();
  await page.getByText('Locked until Monday 18 January').waitFor();
  await captureScreen('daily-home-locked');
  await pressButton(page, CAPSULE_TILE);
  await captureScreen('capsule-locked');
  await pressButton(page, 'Reread my capsules');
  await page.getByText('Wednesday 13 January 2027').waitFor();
  await captureScreen('capsule-history');
});

test('Unopened capsule', async ({page, signIn, setOffline, captureScreen}) => {
  await page.route('**/capsules/today', route => route.abort());
  await signIn();
  await pressButton(page, CAPSULE_TILE);
  await page.getByText('The lid is stuck').waitFor();
  await captureScreen('capsule-error');
  await pressButton(page, 'Past capsules');
  await page.getByText('Nothing on the shelf yet').waitFor();
  await captureScreen('capsule-history-empty');

  await setOffline(true);
  await pressButton(page, 'Back');
  await captureScreen('capsule-offline');

  await setOffline(false);
  await page.route('**/capsules/today', () => {});
  await pressButton(page, 'Retry');
  await captureScreen('capsule-opening');
});

test('Rainbow', async ({
  page,
  account,
  signIn,
  setTime,
  setOffline,
  captureScreen,
}) => {
  const listenButton = page.getByRole('button', {name: 'Listen'});
  await setTime('2027-01-11T09:00:00Z');
  await account.submitAttempt({pillId: 'love'});
  await signIn();
  await pressButton(page, /^Rainbow,/);
  await page.getByText('This morning').waitFor();
  await captureScreen('rainbow-closed');
  await setOffline(true);
  await captureScreen('rainbow-offline');
  await setOffline(false);

  await pressButton(page, 'Open Morning');
  await listenButton.waitFor();
  await captureScreen('rainbow-morning');
  await page.getByRole('tab', {name: 'Midday'}).click();
  await captureScreen('rainbow-locked');

  await account.setEntitlement({kind: 'allAccess'});
  await setTime('2027-01-11T20:00:00Z');
  await page.reload();
  await pressButton(page, /^Rainbow,/);
  await listenButton.click();
  await page.getByRole('button', {name: 'Pause'}).click({timeout: 45_000});
  await captureScreen('rainbow-evening');
});

test('Reminders', async ({page, signIn, captureScreen}) => {
  await signIn();
  await pressButton(page, 'Settings');
  await page.evaluate(() => {
    window.fakeReminders.permission = 'denied';
  });
  await page.getByRole('switch', {name: 'Daily reminder'}).click();
  await captureScreen('reminder-picker');
  await pressButton(page, 'OK');
  await page.getByText('Notifications are off').waitFor();
  await captureScreen('reminder-denied');
});
