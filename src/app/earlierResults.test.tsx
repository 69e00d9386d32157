import {screen} from '@testing-library/react-native';

import {advanceTime} from '../../test/advanceTime';
import {createTestDevice} from '../../test/createTestDevice';
import {createAccess, createPillProgress} from '../../test/fixtures/home';
import {
  createAttempt,
  createCard,
  createExplanation,
  createGuide,
} from '../../test/fixtures/quiz';
import {storeQuery} from '../../test/storeQuery';
import {pressButton} from '../../test/userActions';

const EARLIER_ID = '00000000-0000-4000-8000-0000000000e1';

/** Launches a phone that has stored a result which Home no longer lists. */
async function launchWithEarlierResult() {
  const device = createTestDevice({
    pills: createPillProgress(['love']),
    access: createAccess({unlockedPillIds: ['love']}),
  });
  const attempt = createAttempt({
    id: EARLIER_ID,
    card: createCard({attemptId: EARLIER_ID, title: 'The First Wave'}),
  });
  await storeQuery(device, ['attempt', EARLIER_ID], attempt);
  await storeQuery(device, ['explanation', EARLIER_ID], createExplanation());
  await storeQuery(device, ['guide', EARLIER_ID], {
    status: 'generated',
    guide: createGuide(),
  });
  await storeQuery(device, ['attemptHistory', 'love'], {
    pages: [{attempts: [attempt], nextCursor: null}],
    pageParams: [null],
  });
  await device.launchSignedIn();
  await advanceTime();
  return device;
}

async function openEarlierCard() {
  await pressButton(/^Love/);
  await pressButton('All your results');
  await pressButton(/The First Wave/);
}

it('does not read an earlier result at launch', async () => {
  const device = await launchWithEarlierResult();
  const getMany = jest.spyOn(device.services.storage, 'getMany');

  await device.restart();
  await advanceTime();

  const readKeys = getMany.mock.calls.flat(2).join();
  expect(readKeys).toContain('["home"]');
  expect(readKeys).not.toContain(EARLIER_ID);
});

it.each([
  ['explanation', /^Why this result/, 'You might like to wait.'],
  ['guide', 'Open full guide', 'Strength 1'],
])(
  'shows an earlier %s offline without waiting for storage',
  async (_, buttonName, expectedText) => {
    const device = await launchWithEarlierResult();
    await device.setOnline(false);
    await openEarlierCard();
    jest
      .spyOn(device.services.storage, 'getMany')
      .mockReturnValue(new Promise(() => {}));

    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

it('does not download an earlier card or guide again', async () => {
  const device = await launchWithEarlierResult();

  await openEarlierCard();
  await pressButton('Open full guide');
  await advanceTime();

  expect(device.getRequestBodies('GET', new RegExp(EARLIER_ID))).toEqual([]);
});

it('keeps a card that is newer than its stored record', async () => {
  const device = await launchWithEarlierResult();
  await device.setOnline(false);
  await storeQuery(
    device,
    ['attempt', EARLIER_ID],
    createAttempt({id: EARLIER_ID, status: 'submitted', card: null}),
  );

  await openEarlierCard();
  await advanceTime();

  expect(screen.getByText('In love, I am')).toBeOnTheScreen();
});

it('locks a guide that is restored after a refund', async () => {
  const device = await launchWithEarlierResult();
  device.home.access = createAccess();
  await device.returnToForeground();
  await advanceTime();

  await openEarlierCard();
  await pressButton('Open full guide');

  expect(
    await screen.findByRole('button', {name: 'Restore purchases'}),
  ).toBeVisible();
  expect(screen.queryByText('Strength 1')).toBeNull();
});
