import {fireEvent, screen} from '@testing-library/react-native';

import type {Attempt} from '../src/shared/api';
import type {TestDevice} from './createTestDevice';
import {createAttempt} from './fixtures/quiz';

export const ATTEMPT_PATH = /^\/attempts\/[\w-]+$/;

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', {name}));
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function selectChoice(label: string) {
  await fireEvent.press(await screen.findByRole('radio', {name: label}));
}

export async function startQuiz(pillTitle = 'Love') {
  await pressButton(new RegExp(`^${pillTitle},`));
  await pressButton(/^(Play|Continue) set 1$/);
}

/** Plays a pill's first set from Home, with choice A each time. */
export async function completeQuiz(pillTitle = 'Love') {
  await startQuiz(pillTitle);
  for (const position of [1, 2, 3]) {
    await selectChoice(`Choice ${position}A`);
    await pressButton(/^(Next|See my result)$/);
  }
}

/** Opens the card of Love's first set from Home. */
export async function openLoveCard() {
  await pressButton(/^Love/);
  await pressButton(/You were The Harbour Light/);
}

export async function startListening() {
  await pressButton('Listen');
  await screen.findByText('Listening');
}

/** Signs in as `device.home.user`, from Welcome. */
export async function signIn(device: TestDevice) {
  device.server.onPost('/auth/code').reply(204);
  device.server
    .onPost('/auth/verify')
    .reply(200, {token: 'token-2', user: device.home.user});
  await typeText('Your e-mail', device.home.user.email);
  await pressButton('Send me a code');
  await typeText('Six-digit code', '123456');
}

/** Makes the server answer every submission and attempt read with these fields. */
export function mockAttemptRoutes(
  {server}: TestDevice,
  overrides: Partial<Attempt> = {},
) {
  for (const route of [
    server.onPut(ATTEMPT_PATH),
    server.onGet(ATTEMPT_PATH),
  ]) {
    route.reply(({url}) => [
      200,
      createAttempt({id: url?.split('/')[2], ...overrides}),
    ]);
  }
}

/** Signs out from Home and waits for Welcome. */
export async function signOut() {
  await pressButton('Settings');
  await pressButton(/^Sign out/);
  await pressButton('Yes, sign out');
  await screen.findByLabelText('Your e-mail');
}
