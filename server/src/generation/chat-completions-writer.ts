import getStream, {MaxBufferError} from 'get-stream';
import {z} from 'zod';
import {
  InvalidOutputError,
  LanguageServiceError,
  type ContentWriter,
  type ContentWriterInput,
} from './content-writer.ts';
import {outputSchemas} from './output-schemas.ts';
import {buildSystemPrompt, buildUserPrompt} from './prompts.ts';

interface ChatCompletionsOptions {
  /** The base URL that `/chat/completions` is appended to, or that endpoint itself. */
  url: string;
  model: string;
  apiKey?: string;
}

const MAX_RESPONSE_LENGTH = 1_000_000;

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({
    content: z.string().nullish(),
    refusal: z.string().nullish(),
  }),
});
const completionSchema = z.object({
  choices: z.tuple([choiceSchema], z.unknown()),
});

function createRequest(
  {url, model, apiKey}: ChatCompletionsOptions,
  input: ContentWriterInput,
): Request {
  const endpoint = new URL(url);
  endpoint.pathname = endpoint.pathname.replace(
    /(\/chat\/completions)?\/?$/,
    '/chat/completions',
  );
  return new Request(endpoint, {
    method: 'POST',
    // Players consent to one provider, so answers never follow a redirect.
    redirect: 'manual',
    headers: {
      'Content-Type': 'application/json',
      ...(apiKey ? {Authorization: `Bearer ${apiKey}`} : {}),
    },
    body: JSON.stringify({
      model,
      messages: [
        {role: 'system', content: buildSystemPrompt(input.kind)},
        {role: 'user', content: buildUserPrompt(input)},
      ],
      response_format: {
        type: 'json_schema',
        json_schema: {
          name: input.kind,
          strict: true,
          schema: z.toJSONSchema(outputSchemas[input.kind]),
        },
      },
    }),
  });
}

async function sendRequest(
  request: Request,
  signal: AbortSignal,
): Promise<{status: number; body: string}> {
  try {
    const response = await fetch(request, {signal});
    const body = response.body
      ? await getStream(response.body, {maxBuffer: MAX_RESPONSE_LENGTH})
      : '';
    return {status: response.status, body};
  } catch (error) {
    if (error instanceof MaxBufferError) {
      throw new InvalidOutputError(
        `Response exceeds ${MAX_RESPONSE_LENGTH} characters`,
      );
    }
    if (signal.aborted) {
      throw new LanguageServiceError(
        'timeout',
        'Language service request timed out',
      );
    }
    // get-stream attaches the partial body to its errors, so they are not kept as a cause.
    throw new LanguageServiceError(
      'connection_failed',
      `Connection to ${new URL(request.url).host} failed`,
    );
  }
}

/** Returns undefined for invalid JSON, because a `SyntaxError` would quote the text. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function parseCompletion(body: string): unknown {
  const completion = completionSchema.safeParse(parseJson(body));
  if (!completion.success) {
    throw new LanguageServiceError(
      'refused',
      'Language service response is not a chat completion',
    );
  }

  const [{finish_reason: finishReason, message}] = completion.data.choices;
  if (message.refusal || finishReason === 'content_filter') {
    throw new LanguageServiceError(
      'refused',
      'Language service refused the prompt',
    );
  }
  if (finishReason === 'length') {
    throw new InvalidOutputError('Output was truncated at the token limit');
  }
  const output = parseJson(message.content ?? '');
  if (output === undefined) {
    throw new InvalidOutputError('Output is not JSON');
  }
  return output;
}

/** Sends one request per `write`; the caller owns retries and the deadline. */
export function createChatCompletionsWriter(
  options: ChatCompletionsOptions,
): ContentWriter {
  return {
    async write(input, signal) {
      const {status, body} = await sendRequest(
        createRequest(options, input),
        signal,
      );
      if (status !== 200) {
        throw new LanguageServiceError(
          'refused',
          `Language service responded with status ${status}`,
        );
      }
      return parseCompletion(body);
    },
  };
}
