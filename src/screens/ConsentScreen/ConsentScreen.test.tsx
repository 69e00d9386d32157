import {fireEvent, screen} from '@testing-library/react-native';

import {advanceTime} from '../../../test/advanceTime';
import {createTestDevice} from '../../../test/createTestDevice';
import {createUser} from '../../../test/fixtures/home';
import {pressButton, signIn} from '../../../test/userActions';

async function openConsentScreen() {
  const device = createTestDevice({
    user: createUser({isConsentRequired: true}),
  });
  await device.launch();
  await signIn(device);
  await screen.findByText('Who writes your results?');
  return device;
}

it('starts with the toggle on', async () => {
  await openConsentScreen();

  expect(screen.getByText('Written by Example AI')).toBeVisible();
});

it('names the provider', async () => {
  await openConsentScreen();

  expect(screen.getByText(/language service Example AI/)).toBeVisible();
});

it('sends the choice with the provider that was shown', async () => {
  const device = await openConsentScreen();

  await fireEvent(
    screen.getByRole('switch', {name: 'AI writing'}),
    'valueChange',
    false,
  );
  await pressButton('Continue');

  await screen.findByText('Your eight pills');
  expect(device.getRequestBodies('PATCH', '/me')).toEqual([
    {
      aiConsent: false,
      aiConsentChosenAt: expect.stringMatching(/^2027-01-09T14:00/),
      languageServiceProvider: 'Example AI',
    },
  ]);
});

it('continues to Home while offline', async () => {
  const device = await openConsentScreen();
  await device.setOnline(false);

  await pressButton('Continue');

  expect(await screen.findByText('Your eight pills')).toBeVisible();
});

it('does not ask again when an earlier Home response arrives after the choice', async () => {
  const user = createUser({isConsentRequired: true});
  const device = createTestDevice({user});
  const sendEarlierResponse = device.deferNextResponse('/home');
  await device.launch();
  await signIn(device);
  await pressButton('Continue');
  await advanceTime();

  await sendEarlierResponse();

  expect(screen.queryByText('Who writes your results?')).toBeNull();
});
