import {pressButton} from './flows/quiz';
import {expect, responders, test} from './support';

const CAPSULE_TILE = /^Today’s capsule,/;

test('acceptance 4: after three capsules, Home shows a lock and next Monday’s date', async ({
  page,
  signIn,
  setTime,
}) => {
  await setTime('2026-12-28T09:00:00Z');
  await signIn();

  for (const nextDate of ['2026-12-29', '2026-12-30', '2026-12-31']) {
    await pressButton(page, CAPSULE_TILE);
    await page.getByRole('checkbox', {name: 'Done'}).waitFor();
    await setTime(`${nextDate}T09:00:00Z`);
    await page.reload();
  }

  await expect(page.getByRole('button', {name: CAPSULE_TILE})).toContainText(
    'Locked until Monday 4 January',
  );
});

test('acceptance 5: Morning locks Midday, which opens on the next date', async ({
  page,
  signIn,
  setTime,
}) => {
  await setTime('2027-01-04T09:00:00Z');
  await signIn();
  await pressButton(page, /^Rainbow,/);
  await pressButton(page, 'Open Morning');
  await page.getByRole('tab', {name: 'Midday, locked'}).click();
  await expect(page.getByText('Midday is locked')).toBeVisible();

  await setTime('2027-01-05T09:00:00Z');
  await page.reload();
  await pressButton(page, /^Rainbow,/);
  await page.getByRole('tab', {name: 'Midday', exact: true}).click();
  await pressButton(page, 'Open Midday');

  await expect(
    page.getByText('This is your free part for today.'),
  ).toBeVisible();
});

test('Done ticked offline reaches the server on reconnection', async ({
  page,
  account,
  signIn,
  setOffline,
  setTime,
}) => {
  await setTime('2027-01-04T09:00:00Z');
  await signIn();
  await pressButton(page, CAPSULE_TILE);
  await page.getByRole('checkbox', {name: 'Done'}).waitFor();
  await setOffline(true);
  await page.reload();
  await pressButton(page, CAPSULE_TILE);
  await page.getByRole('checkbox', {name: 'Done'}).click();

  await setOffline(false);

  await expect
    .poll(async () => (await account.api.get('/capsules')).data.capsules)
    .toMatchObject([{done: true}]);
});

test.describe('with a language service', () => {
  test.use({hasLanguageService: true});

  test('a stalled service gives a template capsule', async ({
    page,
    account,
    signIn,
    languageService,
  }) => {
    languageService.responder = responders.hang;
    await signIn();

    await pressButton(page, CAPSULE_TILE);

    await page.getByRole('checkbox', {name: 'Done'}).waitFor();
    const history = await account.api.get('/capsules');
    expect(history.data.capsules).toMatchObject([{source: 'template'}]);
  });
});
