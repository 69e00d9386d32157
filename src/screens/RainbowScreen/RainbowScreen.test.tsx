import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  createTestDevice,
  type TestDevice,
} from '../../../test/createTestDevice';
import {createRainbowDay} from '../../../test/fixtures/daily';
import {createErrorBody} from '../../../test/fixtures/errors';
import {createAccess, createHome} from '../../../test/fixtures/home';
import {pressButton, startListening} from '../../../test/userActions';
import {zRainbowSlot} from '../../shared/api';

async function openRainbow({
  localTime = '2027-01-04T09:00',
  isPaid = false,
} = {}) {
  const device = createTestDevice();
  jest.setSystemTime(new Date(localTime));
  device.home = createHome({
    access: {
      ...createAccess({isPaid}),
      currentUntil: '2027-01-20T00:00:00.000Z',
    },
  });
  let day = createRainbowDay();
  device.server.onGet('/rainbow/today').reply(() => [200, day]);
  for (const slot of zRainbowSlot.options) {
    device.server.onPut(`/rainbow/today/${slot}`).reply(() => {
      day = createRainbowDay(slot, {isFree: !isPaid});
      return [200, day];
    });
  }
  await device.launchSignedIn();
  await pressButton(/^Rainbow,/);
  return device;
}

async function selectTab(name: string) {
  await fireEvent.press(await screen.findByRole('tab', {name}));
}

async function reopenOffline(device: TestDevice, localTime: string) {
  await device.setOnline(false);
  jest.setSystemTime(new Date(localTime));
  await device.restart();
  await pressButton(/^Rainbow,/);
}

it('starts on Midday at 11:00', async () => {
  await openRainbow({localTime: '2027-01-04T11:00'});

  expect(await screen.findByRole('tab', {name: 'Midday'})).toBeSelected();
});

it('returns to Home with one press of Back after a change of tab', async () => {
  await openRainbow();
  await selectTab('Evening');

  await pressButton('Back');

  expect(await screen.findByText('Your eight pills')).toBeVisible();
});

describe('for a free player', () => {
  it('says what Open will use, and opens nothing on a change of tab', async () => {
    const device = await openRainbow();

    await selectTab('Evening');

    await screen.findByText(/^This uses your free part for Monday/);
    expect(device.server.history.put).toEqual([]);
  });

  it('leads from a locked tab to the Paywall', async () => {
    await openRainbow();
    await pressButton('Open Morning');
    await selectTab('Midday, locked');

    await pressButton('Get all three every day');

    expect(
      await screen.findByRole('button', {name: 'Restore purchases'}),
    ).toBeOnTheScreen();
  });

  it('shows the lock when another phone has used the free slot', async () => {
    const {server} = await openRainbow();
    await screen.findByText('This morning');
    server.onGet('/rainbow/today').reply(200, createRainbowDay('evening'));
    server
      .onPut('/rainbow/today/morning')
      .reply(403, createErrorBody('quota_exceeded'));

    await pressButton('Open Morning');

    expect(await screen.findByText('Morning is locked')).toBeVisible();
  });

  it('shows a failure beside the button', async () => {
    const {server} = await openRainbow();
    server.onPut('/rainbow/today/morning').networkError();

    await pressButton('Open Morning');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /^We couldn’t open it just now/,
    );
  });

  it('keeps an opened part readable offline, with its date', async () => {
    const device = await openRainbow();
    await pressButton('Open Morning');
    await screen.findByText('morning text');

    await reopenOffline(device, '2027-02-04T09:00');

    expect(
      await screen.findByText('Morning · Monday 4 January'),
    ).toBeOnTheScreen();
  });

  it('stops listening when another tab is selected', async () => {
    const {services} = await openRainbow();
    await pressButton('Open Morning');
    await pressButton('Listen');
    await screen.findByRole('button', {name: 'Pause'});

    await selectTab('Midday, locked');

    await waitFor(() =>
      expect(services.audioPlayer.track.release).toHaveBeenCalledTimes(1),
    );
  });
});

describe('for a paid player', () => {
  it('opens the selected part by itself, never with the free slot', async () => {
    const {server} = await openRainbow({isPaid: true});

    await screen.findByText('morning text');

    expect(server.history.put).toMatchObject([
      {params: {useFreeSlot: 'false'}},
    ]);
  });

  it('keeps the audio of Morning when Midday is played', async () => {
    const device = await openRainbow({isPaid: true});
    await startListening();

    await selectTab('Midday');
    await startListening();

    expect(device.services.audioFiles.listFiles()).toHaveLength(2);
  });

  it('replaces the audio of an earlier date’s Morning', async () => {
    const device = await openRainbow({isPaid: true});
    await startListening();
    jest.setSystemTime(new Date('2027-01-05T09:00'));
    device.home = createHome({access: device.home.access});
    device.server
      .onGet('/rainbow/today')
      .reply(200, createRainbowDay('morning'));

    await device.returnToForeground();
    await startListening();

    expect(device.services.audioFiles.listFiles()).toEqual([
      expect.stringContaining('2027-01-05'),
    ]);
  });

  it('hides a cached part once the subscription has ended offline', async () => {
    const device = await openRainbow({isPaid: true});
    await screen.findByText('morning text');

    await reopenOffline(device, '2027-02-04T09:00');

    await screen.findByText('This morning');
    expect(screen.queryByText('morning text')).toBeNull();
  });
});
