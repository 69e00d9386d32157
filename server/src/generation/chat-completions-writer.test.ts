import {describe, expect, it, onTestFinished} from 'vitest';
import {FAKE_OUTPUTS} from '../../test/fake-content-writer.ts';
import {
  responders,
  respondWithMessage,
  startLanguageService,
  type Responder,
} from '../../test/language-service.ts';
import {createChatCompletionsWriter} from './chat-completions-writer.ts';
import type {ContentWriterInput} from './content-writer.ts';
import {validateOutput} from './output-validation.ts';

const CARD_INPUT: ContentWriterInput = {
  kind: 'card',
  pillId: 'love',
  traits: ['tender', 'bold'],
  choiceLabels: ['Dry the letter', 'Wade in', 'Wave at the boat'],
};

async function startService(responder?: Responder) {
  const service = await startLanguageService(responder);
  onTestFinished(() => service.close());
  return service;
}

async function writeContent(
  url: string,
  {input = CARD_INPUT, apiKey = '', timeoutMs = 20_000} = {},
) {
  const writer = createChatCompletionsWriter({
    url,
    model: 'test-model',
    apiKey,
  });
  const output = await writer.write(input, AbortSignal.timeout(timeoutMs));
  return validateOutput(input.kind, output, ['you should']);
}

async function captureRequestBody(input: ContentWriterInput) {
  const service = await startService();
  await writeContent(service.url, {input});
  return JSON.parse(service.requests[0]?.body ?? '');
}

describe('the request', () => {
  it.each(['', '/', '/chat/completions'])(
    'goes to /v1/chat/completions for the URL suffix %j',
    async suffix => {
      const service = await startService();

      await writeContent(service.url + suffix);

      expect(service.requests).toMatchObject([{url: '/v1/chat/completions'}]);
    },
  );

  it.each([
    ['secret', 'Bearer secret'],
    ['', undefined],
  ])(
    'with the API key %j has the Authorization header %j',
    async (apiKey, expected) => {
      const service = await startService();

      await writeContent(service.url, {apiKey});

      expect(service.requests[0]?.headers.authorization).toBe(expected);
    },
  );

  it('asks for the strict JSON schema of its kind', async () => {
    expect(await captureRequestBody(CARD_INPUT)).toMatchObject({
      model: 'test-model',
      response_format: {
        type: 'json_schema',
        json_schema: {
          strict: true,
          schema: {
            required: ['title', 'portrait'],
            additionalProperties: false,
          },
        },
      },
    });
  });

  it('lists each trait with the choice that carried it', async () => {
    const {messages} = await captureRequestBody(CARD_INPUT);

    expect(messages[1].content.replace(/ \(.*\)/g, '').split('\n')).toEqual([
      'Life area: love',
      'Trait 1: tender',
      'Choice that showed trait 1: Dry the letter',
      'Trait 2: bold',
      'Choice that showed trait 2: Wade in',
      'Other choice: Wave at the boat',
    ]);
  });

  it('is unchanged by properties outside the input type', async () => {
    const input = {
      ...CARD_INPUT,
      email: 'player@example.com',
      userId: 'user-1',
      timezone: 'Europe/London',
      date: '2027-01-04',
    };

    expect(await captureRequestBody(input)).toEqual(
      await captureRequestBody(CARD_INPUT),
    );
  });

  it('does not follow a redirect', async () => {
    const otherService = await startService();
    const service = await startService(response =>
      response.writeHead(307, {Location: otherService.url}).end(),
    );

    await expect(writeContent(service.url)).rejects.toThrow('status 307');

    expect(otherService.requests).toEqual([]);
  });
});

describe('the response', () => {
  it.each(['card', 'guide', 'chapter', 'capsule', 'rainbow'] as const)(
    'yields a valid %s',
    async kind => {
      const {url} = await startService();

      expect(await writeContent(url, {input: {...CARD_INPUT, kind}})).toEqual(
        FAKE_OUTPUTS[kind],
      );
    },
  );

  it.each([
    'truncatedOutput',
    'prose',
    'wrongShape',
    'overlongText',
    'blockedTerm',
  ] as const)('%s is invalid output', async name => {
    const {url} = await startService(responders[name]);

    await expect(writeContent(url)).rejects.toMatchObject({
      name: 'InvalidOutputError',
    });
  });

  it.each(['refusal', 'contentFilter', 'status429', 'status500'] as const)(
    '%s is a refusal',
    async name => {
      const {url} = await startService(responders[name]);

      await expect(writeContent(url)).rejects.toMatchObject({
        reason: 'refused',
      });
    },
  );

  it.each(['hang', 'stalledBody'] as const)('%s is a timeout', async name => {
    const {url} = await startService(responders[name]);

    await expect(writeContent(url, {timeoutMs: 200})).rejects.toMatchObject({
      reason: 'timeout',
    });
  });

  it('is a connection failure when it closes mid-body', async () => {
    const {url} = await startService(responders.truncatedBody);

    await expect(writeContent(url)).rejects.toMatchObject({
      reason: 'connection_failed',
    });
  });

  it('is a connection failure when the service has stopped', async () => {
    const service = await startLanguageService();
    await service.close();

    await expect(writeContent(service.url)).rejects.toMatchObject({
      reason: 'connection_failed',
    });
  });

  it('is a refusal when it is an HTML page', async () => {
    const {url} = await startService(response =>
      response.end('<html>Sign in</html>'),
    );

    await expect(writeContent(url)).rejects.toMatchObject({reason: 'refused'});
  });

  it('is rejected past the size limit', async () => {
    const {url} = await startService(
      respondWithMessage({content: 'x'.repeat(1_000_000)}),
    );

    await expect(writeContent(url)).rejects.toThrow(
      'Response exceeds 1000000 characters',
    );
  });
});
