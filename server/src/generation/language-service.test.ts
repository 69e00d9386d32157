import {expect, it, onTestFinished} from 'vitest';
import {responders, startLanguageService} from '../../test/language-service.ts';
import {
  createSignedInUser,
  createTestLanguageService,
  submitQuiz,
} from '../../test/support/index.ts';
import {createChatCompletionsWriter} from './chat-completions-writer.ts';

async function submitQuizToService(
  responderName: keyof typeof responders,
  timeoutMs = 30_000,
) {
  const service = await startLanguageService(responders[responderName]);
  onTestFinished(() => service.close());
  const writer = createChatCompletionsWriter({
    url: service.url,
    model: 'test-model',
  });
  const {client, runJobs, user} = await createSignedInUser({
    email: 'private.person@example.com',
    timezone: 'Pacific/Auckland',
    aiConsent: true,
    entitlements: [{kind: 'allAccess'}],
    languageService: createTestLanguageService(writer, {timeoutMs}),
  });
  const {body: submission} = await submitQuiz(client);
  await runJobs();
  const {body: attempt} = await client.get(`/attempts/${submission.id}`);
  return {attempt, requests: service.requests, runJobs, user};
}

it('stores a valid answer as the card', async () => {
  const {attempt} = await submitQuizToService('valid');

  expect(attempt.card).toMatchObject({source: 'ai', title: 'Generated title'});
});

it.each([
  'refusal',
  'contentFilter',
  'status429',
  'status500',
  'truncatedBody',
] as const)(
  'fails the attempt after one call that ends in %s',
  async responderName => {
    const {attempt, requests} = await submitQuizToService(responderName);

    expect(attempt.status).toBe('failed');
    expect(requests).toHaveLength(1);
  },
);

it.each(['hang', 'stalledBody'] as const)(
  'fails the attempt at the deadline after %s',
  async responderName => {
    const {attempt} = await submitQuizToService(responderName, 500);

    expect(attempt.status).toBe('failed');
  },
);

it.each([
  'truncatedOutput',
  'prose',
  'wrongShape',
  'overlongText',
  'blockedTerm',
] as const)(
  'stores a template after two calls that return %s',
  async responderName => {
    const {attempt, requests} = await submitQuizToService(responderName);

    expect(attempt.card.source).toBe('template');
    expect(requests).toHaveLength(2);
  },
);

it('sends no address, id, time zone or date for a card or guide', async () => {
  const {attempt, requests, runJobs, user} = await submitQuizToService('valid');
  await runJobs();

  const sentText = JSON.stringify(requests);

  expect(requests).toHaveLength(2);
  expect(sentText).toContain('Label love-1-q1-a');
  for (const privateValue of [
    'private.person',
    user.id,
    attempt.id,
    'Auckland',
    '2027-',
  ]) {
    expect(sentText).not.toContain(privateValue);
  }
});
