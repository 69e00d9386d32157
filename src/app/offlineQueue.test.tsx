import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {advanceTime} from '../../test/advanceTime';
import {createTestDevice} from '../../test/createTestDevice';
import {createErrorBody} from '../../test/fixtures/errors';
import {
  ATTEMPT_PATH,
  completeQuiz,
  mockAttemptRoutes,
  pressButton,
} from '../../test/userActions';

async function queueSubmissionOffline() {
  const device = createTestDevice();
  await device.launchSignedIn();
  await device.setOnline(false);
  await completeQuiz();
  return device;
}

it('plays a quiz in an offline cold start a month later', async () => {
  const device = createTestDevice();
  await device.launchSignedIn();
  await device.setOnline(false);
  jest.setSystemTime(Date.now() + 31 * 24 * 60 * 60_000);

  await device.restart();
  await completeQuiz();

  expect(await screen.findByText('Your answers are saved')).toBeVisible();
});

it('submits on reconnection', async () => {
  const device = await queueSubmissionOffline();
  mockAttemptRoutes(device);

  await device.setOnline(true);

  expect(await screen.findByText('Your result')).toBeVisible();
});

it('repeats the identical request after a lost response and a restart', async () => {
  const device = createTestDevice();
  device.server.onPut(ATTEMPT_PATH).timeout();
  await device.launchSignedIn();
  await completeQuiz();
  await screen.findByText(/We’ll keep trying/);
  const [{url, data}] = device.server.history.put;
  device.server.resetHistory();

  await device.restart();

  await waitFor(() =>
    expect(device.server.history.put).toMatchObject([{url, data}]),
  );
});

it('doubles the delay between retries', async () => {
  const device = await queueSubmissionOffline();
  const requestTimes: number[] = [];
  device.server.onPut(ATTEMPT_PATH).reply(() => {
    requestTimes.push(Date.now());
    return [503, createErrorBody('service_unavailable')];
  });

  await device.setOnline(true);
  await advanceTime(10_000);

  expect(requestTimes.map(time => time - requestTimes[0])).toEqual([
    0, 1_000, 3_000, 7_000,
  ]);
});

it('sends nothing else until an offline AI opt-out is acknowledged', async () => {
  const device = await queueSubmissionOffline();
  await pressButton('Back to Home');
  await pressButton('Settings');
  await fireEvent(
    screen.getByRole('switch', {name: 'AI writing'}),
    'valueChange',
    false,
  );
  device.server
    .onPatch('/me')
    .reply(503, createErrorBody('service_unavailable'));
  device.server.resetHistory();

  await device.setOnline(true);
  await advanceTime(5_000);

  expect(
    new Set(device.server.history.map(({method, url}) => `${method} ${url}`)),
  ).toEqual(new Set(['patch /me']));
});

it('shows a permanently rejected submission on Home', async () => {
  const device = await queueSubmissionOffline();
  await pressButton('Back to Home');
  device.server
    .onPut(ATTEMPT_PATH)
    .reply(400, createErrorBody('answers_invalid'));

  await device.setOnline(true);

  expect(await screen.findByText(/answers wasn’t accepted/)).toBeVisible();
});

it.each([
  [400, 'answers_invalid'],
  [500, 'internal_error'],
] as const)(
  'sends the next write after one fails with status %i',
  async (status, code) => {
    const device = await queueSubmissionOffline();
    await pressButton('Back to Home');
    await completeQuiz('Career');
    device.server.onPut(ATTEMPT_PATH).reply(status, createErrorBody(code));

    await device.setOnline(true);
    await advanceTime(1_500);

    expect(device.getRequestBodies('PUT', ATTEMPT_PATH)).toMatchObject([
      {pillId: 'love'},
      {pillId: 'career'},
    ]);
  },
);
