import {describe, expect, it, onTestFinished} from 'vitest';
import {responders, startLanguageService} from './language-service.ts';
import {createConsentingUser, submitQuiz} from './support/index.ts';
import {startServerProcess} from './support/server-process.ts';
import {shouldTestSpeech} from './support/speech-programs.ts';

/** Starts the production entry with a language service that answers only after SIGTERM has closed the port. */
async function startServerWithDelayedWriter() {
  const pendingResponses: (() => void)[] = [];
  const languageService = await startLanguageService((response, kind) => {
    pendingResponses.push(() => responders.valid(response, kind));
  });
  onTestFinished(() => languageService.close());
  const player = await createConsentingUser();
  const {origin, stop} = await startServerProcess({
    env: {
      LANGUAGE_SERVICE_URL: languageService.url,
      LANGUAGE_SERVICE_MODEL: 'test-model',
      LANGUAGE_SERVICE_PROVIDER_NAME: 'Test Provider',
    },
  });
  // The process compares a job's deadline with the system time.
  player.clock.setTime(new Date().toISOString());

  async function terminateDuringCall() {
    await expect.poll(() => pendingResponses).toHaveLength(1);
    const exitCode = stop('SIGTERM');
    await expect
      .poll(() => fetch(`${origin}/health`).catch(() => 'refused'))
      .toBe('refused');
    pendingResponses.forEach(sendResponse => sendResponse());
    return exitCode;
  }

  return {...player, origin, terminateDuringCall};
}

describe.runIf(shouldTestSpeech)('after SIGTERM', () => {
  it('finishes an open request', async () => {
    const {origin, terminateDuringCall, token} =
      await startServerWithDelayedWriter();
    const request = fetch(`${origin}/capsules/today`, {
      method: 'PUT',
      headers: {Authorization: `Bearer ${token}`},
    });

    const exitCode = await terminateDuringCall();

    expect(exitCode).toBe(0);
    expect((await request).status).toBe(200);
  });

  it('finishes a running job', async () => {
    const {client, terminateDuringCall} = await startServerWithDelayedWriter();
    const {body: attempt} = await submitQuiz(client);

    await terminateDuringCall();

    const {body} = await client.get(`/attempts/${attempt.id}`);
    expect(body.card).toMatchObject({title: 'Generated title'});
  });
});
