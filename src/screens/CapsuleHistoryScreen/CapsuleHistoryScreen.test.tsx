import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createTestDevice} from '../../../test/createTestDevice';
import {CAPSULE_ID, createCapsule} from '../../../test/fixtures/daily';
import {pressButton} from '../../../test/userActions';
import type {Capsule} from '../../shared/api';

async function openHistory(capsules: Capsule[]) {
  const device = createTestDevice();
  device.server.onGet('/capsules').reply(200, {capsules, nextCursor: null});
  await device.launchSignedIn();
  await pressButton(/^Today’s capsule/);
  await pressButton('Past capsules');
  return device;
}

it('explains an empty history', async () => {
  await openHistory([]);

  expect(await screen.findByText('Nothing on the shelf yet')).toBeVisible();
});

it('dates each capsule', async () => {
  await openHistory([createCapsule({date: '2026-12-28'})]);

  expect(await screen.findByText('Monday 28 December 2026')).toBeVisible();
});

it('labels a capsule that AI wrote', async () => {
  await openHistory([createCapsule({source: 'ai'})]);

  expect(
    await screen.findByRole('button', {name: /Written by AI/}),
  ).toBeVisible();
});

it('marks a past capsule as done', async () => {
  const device = await openHistory([createCapsule({date: '2026-12-28'})]);

  await fireEvent.press(await screen.findByRole('checkbox', {name: 'Done'}));

  await waitFor(() =>
    expect(device.getRequestBodies('PATCH', `/capsules/${CAPSULE_ID}`)).toEqual(
      [{done: true}],
    ),
  );
});
