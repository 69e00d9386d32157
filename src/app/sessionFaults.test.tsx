import {screen, waitFor} from '@testing-library/react-native';

import {advanceTime} from '../../test/advanceTime';
import {createTestDevice} from '../../test/createTestDevice';
import {createErrorBody} from '../../test/fixtures/errors';
import {
  createHome,
  createPillProgress,
  createUser,
} from '../../test/fixtures/home';
import {
  ATTEMPT_PATH,
  completeQuiz,
  mockAttemptRoutes,
  signIn,
  signOut,
} from '../../test/userActions';

const OTHER_USER = createUser({
  id: '00000000-0000-4000-8000-000000000002',
  email: 'other@example.com',
});

async function expireSessionWithQueuedSubmission() {
  const device = createTestDevice();
  await device.launchSignedIn();
  await device.setOnline(false);
  await completeQuiz();
  device.server
    .onPut(ATTEMPT_PATH)
    .replyOnce(401, createErrorBody('unauthorized'));
  await device.setOnline(true);
  await screen.findByText(/You’ve been signed out/);
  device.server.resetHistory();
  mockAttemptRoutes(device);
  return device;
}

/** Leaves a Home request of the first user unanswered, signs in another user, then answers it. */
async function deliverLateResponse(response: [number, unknown]) {
  const device = createTestDevice();
  await device.launchSignedIn();
  let sendResponse = () => {};
  device.server
    .onGet('/home')
    .reply(
      () => new Promise(resolve => (sendResponse = () => resolve(response))),
    );
  await device.returnToForeground();
  await signOut();
  device.home.user = OTHER_USER;
  device.server.onGet('/home').reply(200, device.home);
  await signIn(device);
  await screen.findByText('Your eight pills');

  sendResponse();
  await advanceTime(100);
}

it('submits a queued quiz once when the same user signs in after a 401', async () => {
  const device = await expireSessionWithQueuedSubmission();

  await signIn(device);
  await advanceTime(5_000);

  expect(device.server.history.put).toHaveLength(1);
});

it('does not submit a queued quiz under another user', async () => {
  const device = await expireSessionWithQueuedSubmission();
  device.home.user = OTHER_USER;

  await signIn(device);
  await screen.findByText('Your eight pills');

  expect(device.server.history.put).toHaveLength(0);
});

it('does not show a queued quiz to another user', async () => {
  const device = await expireSessionWithQueuedSubmission();
  device.home.user = OTHER_USER;

  await signIn(device);

  expect(
    await screen.findByRole('button', {name: /^Love, Not opened yet/}),
  ).toBeVisible();
});

it('drops a late response for the previous account', async () => {
  await deliverLateResponse([
    200,
    createHome({pills: createPillProgress(['love'])}),
  ]);

  expect(screen.getByText('0 of 24 sets')).toBeVisible();
});

it('ignores a late 401 for the previous token', async () => {
  await deliverLateResponse([401, createErrorBody('unauthorized')]);

  expect(screen.getByText('Your eight pills')).toBeVisible();
});

it.each([
  [401, '<html>Wi-Fi login</html>'],
  [200, '<html>Wi-Fi login</html>'],
  [503, createErrorBody('service_unavailable')],
])('stays signed in after status %i with body %j', async (status, body) => {
  const device = createTestDevice();
  await device.launchSignedIn();
  device.server.onGet('/home').reply(status, body);

  await device.returnToForeground();
  await advanceTime(5_000);

  expect(screen.getByText('Your eight pills')).toBeVisible();
});

it('reports a device time zone that differs from the stored one', async () => {
  const device = createTestDevice({
    user: createUser({timezone: 'Pacific/Chatham'}),
  });

  await device.launch();
  await signIn(device);

  await waitFor(() =>
    expect(device.getRequestBodies('PATCH', '/me')).toEqual([
      {timezone: createUser().timezone},
    ]),
  );
});

it('reports the device time zone of a restored session that has no cached user', async () => {
  const device = createTestDevice({
    user: createUser({timezone: 'Pacific/Chatham'}),
  });

  await device.launchSignedIn();
  await advanceTime();

  expect(device.getRequestBodies('PATCH', '/me')).toHaveLength(1);
});
