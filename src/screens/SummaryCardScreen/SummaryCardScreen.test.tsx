import {screen} from '@testing-library/react-native';

import {createTestDevice} from '../../../test/createTestDevice';
import {createPillProgress} from '../../../test/fixtures/home';
import {pressButton} from '../../../test/userActions';
import type {PillProgress} from '../../shared/api';

async function openSummary(pills: PillProgress[]) {
  await createTestDevice({pills}).launchSignedIn();
  await pressButton(/^Eight sides of me/);
}

it('offers a pill instead of sharing before the first result', async () => {
  await openSummary(createPillProgress());

  expect(screen.getByRole('button', {name: 'Choose a pill'})).toBeVisible();
});

it('fills in one side for each completed pill', async () => {
  await openSummary(createPillProgress(['love', 'mind']));

  expect(screen.getAllByText('The Harbour Light')).toHaveLength(2);
  expect(screen.getAllByText('Still to find')).toHaveLength(6);
});

it('names the only side in its tagline', async () => {
  await openSummary(createPillProgress(['love']));

  expect(screen.getByText('Steady in love, for a start.')).toBeOnTheScreen();
});

it('prefers two different traits in its tagline', async () => {
  const pills = createPillProgress(['love', 'career', 'money']);
  pills[2].newestResult = {
    ...pills[2].newestResult!,
    traits: ['bold', 'tender', 'steady'],
  };

  await openSummary(pills);

  expect(
    screen.getByText('Steady in love, bold with money.'),
  ).toBeOnTheScreen();
});
