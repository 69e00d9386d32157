import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  createTestDevice,
  type TestDevice,
} from '../../../test/createTestDevice';
import {
  CAPSULE_ID,
  createCapsule,
  createCapsuleSummary,
} from '../../../test/fixtures/daily';
import {createErrorBody} from '../../../test/fixtures/errors';
import {createHome} from '../../../test/fixtures/home';
import {pressButton} from '../../../test/userActions';
import type {Capsule} from '../../shared/api';

const LOCKED_SUMMARY = createCapsuleSummary({
  state: 'locked',
  remainingCount: 0,
  nextFreeDate: '2027-01-04',
});

function createDeviceAt(localTime: string, overrides: Partial<Capsule> = {}) {
  const device = createTestDevice();
  jest.setSystemTime(new Date(localTime));
  device.home = createHome();
  const capsule = createCapsule(overrides);
  device.server.onPut('/capsules/today').reply(() => {
    device.home.capsule = createCapsuleSummary({
      state: 'opened',
      remainingCount: 2,
      today: capsule,
    });
    return [200, capsule];
  });
  device.server
    .onPatch(`/capsules/${CAPSULE_ID}`)
    .reply(({data}) => [200, Object.assign(capsule, JSON.parse(data))]);
  return device;
}

async function openCapsule(
  localTime = '2027-01-04T09:00',
  overrides: Partial<Capsule> = {},
) {
  const device = createDeviceAt(localTime, overrides);
  await device.launchSignedIn();
  await pressButton(/^Today’s capsule/);
  await screen.findByText('Capsule insight.');
  return device;
}

async function returnAt(device: TestDevice, localTime: string) {
  jest.setSystemTime(new Date(localTime));
  device.home = createHome();
  await device.returnToForeground();
}

async function pressDone() {
  await fireEvent.press(await screen.findByRole('checkbox', {name: 'Done'}));
}

it('opens nothing while Home is shown', async () => {
  const device = createDeviceAt('2027-01-04T09:00');

  await device.launchSignedIn();

  expect(device.server.history.put).toEqual([]);
});

it('names the pill and choice that it draws on', async () => {
  await openCapsule();

  expect(screen.getByText('From Love · Steady')).toBeOnTheScreen();
  expect(
    screen.getByText('You chose “Check the light again”'),
  ).toBeOnTheScreen();
});

it('invites a first pill before any quiz', async () => {
  await openCapsule('2027-01-04T09:00', {basis: null});

  await pressButton(/Play a first pill/);

  expect(await screen.findByRole('button', {name: 'Play set 1'})).toBeVisible();
});

it('shows on Home how many are left', async () => {
  await openCapsule();

  await pressButton('Back');

  expect(await screen.findByText('2 of 3 left this week')).toBeVisible();
});

it('sends Done as a value, so that it can be undone', async () => {
  const device = await openCapsule('2027-01-04T09:00', {done: true});

  await pressDone();

  await waitFor(() =>
    expect(device.getRequestBodies('PATCH', /capsules/)).toEqual([
      {done: false},
    ]),
  );
});

it('keeps Done ticked offline through a restart', async () => {
  const device = await openCapsule();
  await device.setOnline(false);
  await pressDone();

  await device.restart();

  expect(await screen.findByText('Done for today')).toBeVisible();
});

it('marks Monday’s capsule when Done is ticked at 00:10', async () => {
  const device = await openCapsule('2027-01-04T23:55');
  await returnAt(device, '2027-01-05T00:10');

  await pressDone();

  await waitFor(() =>
    expect(device.getRequestBodies('PATCH', `/capsules/${CAPSULE_ID}`)).toEqual(
      [{done: true}],
    ),
  );
  expect(screen.getByText('Monday’s capsule')).toBeVisible();
  expect(screen.getByRole('checkbox', {name: 'Done'})).toBeChecked();
});

it('does not open the next date’s capsule by itself', async () => {
  const device = await openCapsule('2027-01-04T23:55');

  await returnAt(device, '2027-01-05T00:10');

  expect(device.server.history.put).toHaveLength(1);
});

it.each([true, false])(
  'shows today’s capsule and Morning on Home at 07:00 after leaving at 22:00 (online: %s)',
  async isOnline => {
    const device = await openCapsule('2027-01-04T22:00');
    await pressButton('Back');
    await device.setOnline(isOnline);

    await returnAt(device, '2027-01-05T07:00');

    expect(await screen.findByText('Something small is waiting')).toBeVisible();
    expect(screen.getByText('Morning · until 11:00')).toBeVisible();
  },
);

it('stays readable offline a month later', async () => {
  const device = await openCapsule();
  await device.setOnline(false);
  jest.setSystemTime(new Date('2027-02-04T09:00'));
  await device.restart();

  await pressButton(/^Today’s capsule/);
  await pressButton('Past capsules');

  expect(await screen.findByText('Capsule insight.')).toBeVisible();
});

it('schedules a reminder without leaving the capsule', async () => {
  const device = await openCapsule();

  await pressButton('Set a daily reminder');
  await pressButton(/^Pick 08:30$/i);

  await screen.findByText('Every day at 08:30');
  await waitFor(() =>
    expect(device.services.reminders.scheduledTime).toBe('08:30'),
  );
});

it('opens on Retry after a failure', async () => {
  const device = createDeviceAt('2027-01-04T09:00');
  await device.launchSignedIn();
  await device.setOnline(false);
  await pressButton(/^Today’s capsule/);
  await screen.findByText('It will keep');
  await device.setOnline(true);

  await pressButton('Retry');

  expect(await screen.findByText('Capsule insight.')).toBeOnTheScreen();
});

describe('past the quota', () => {
  async function openLockScreen() {
    const device = createDeviceAt('2027-01-01T09:00');
    device.home.capsule = LOCKED_SUMMARY;
    await device.launchSignedIn();
    await pressButton(/Locked until Monday 4 January$/);
    return device;
  }

  it('leads to the Paywall', async () => {
    await openLockScreen();

    await pressButton('Get a capsule every day');

    expect(
      await screen.findByRole('button', {name: 'Restore purchases'}),
    ).toBeOnTheScreen();
  });

  it('waits for a press when Monday arrives on the lock screen', async () => {
    const device = await openLockScreen();

    await returnAt(device, '2027-01-04T07:00');

    await screen.findByRole('button', {name: 'Open today’s capsule'});
    expect(device.server.history.put).toEqual([]);
  });

  it('shows the lock when another phone has used the quota', async () => {
    const device = createDeviceAt('2027-01-01T09:00');
    await device.launchSignedIn();
    device.home.capsule = LOCKED_SUMMARY;
    device.server
      .onPut('/capsules/today')
      .reply(403, createErrorBody('quota_exceeded'));

    await pressButton(/^Today’s capsule/);

    expect(
      await screen.findByText(/Three more arrive on Monday 4 January/),
    ).toBeVisible();
  });
});
