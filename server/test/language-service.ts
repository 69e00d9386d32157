import {once} from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import type {ContentKind} from '../src/generation/output-schemas.ts';
import {FAKE_OUTPUTS} from './fake-content-writer.ts';

interface CapturedRequest {
  url: string | undefined;
  headers: IncomingHttpHeaders;
  body: string;
}

export type Responder = (response: ServerResponse, kind: ContentKind) => void;

const JSON_HEADERS = {'Content-Type': 'application/json'};

export function respondWithMessage(
  message: {content: string | null; refusal?: string},
  finishReason = 'stop',
): Responder {
  return response => {
    const choice = {
      index: 0,
      finish_reason: finishReason,
      message: {role: 'assistant', ...message},
    };
    response
      .writeHead(200, JSON_HEADERS)
      .end(JSON.stringify({object: 'chat.completion', choices: [choice]}));
  };
}

function respondWithOutput(output: unknown): Responder {
  return respondWithMessage({content: JSON.stringify(output)});
}

function respondWithStatus(status: number): Responder {
  return response => {
    response
      .writeHead(status, JSON_HEADERS)
      .end(JSON.stringify({error: {message: `Status ${status}`}}));
  };
}

/** Responds in the shape of the requested kind, with `replacement` as every string. */
function respondWithText(replacement: string): Responder {
  return (response, kind) => {
    const content = JSON.stringify(FAKE_OUTPUTS[kind], (_key, value) =>
      typeof value === 'string' ? replacement : value,
    );
    respondWithMessage({content})(response, kind);
  };
}

export const responders = {
  valid: (response, kind) =>
    respondWithOutput(FAKE_OUTPUTS[kind])(response, kind),
  refusal: respondWithMessage({
    content: null,
    refusal: 'I cannot help with that.',
  }),
  contentFilter: respondWithMessage({content: ''}, 'content_filter'),
  status429: respondWithStatus(429),
  status500: respondWithStatus(500),
  hang: () => {},
  stalledBody: response => {
    response.writeHead(200, JSON_HEADERS).write('{"choices": [');
  },
  truncatedBody: response => {
    response
      .writeHead(200, JSON_HEADERS)
      .write('{"choices": [', () => response.destroy());
  },
  truncatedOutput: respondWithMessage({content: '{"title": "The'}, 'length'),
  prose: respondWithMessage({content: 'Certainly! Here is your result.'}),
  wrongShape: respondWithOutput({result: 'Generated text.'}),
  overlongText: respondWithText('word '.repeat(400)),
  blockedTerm: respondWithText('You should buy shares.'),
} satisfies Record<string, Responder>;

/** Starts a chat-completions server on a free local port. Assign `responder` to change its answer. */
export async function startLanguageService(
  responder: Responder = responders.valid,
) {
  const server = createServer((request, response) => {
    text(request).then(
      body => {
        service.requests.push({
          url: request.url,
          headers: request.headers,
          body,
        });
        service.responder(
          response,
          JSON.parse(body).response_format.json_schema.name,
        );
      },
      () => response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const service = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests: [] as CapturedRequest[],
    responder,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return service;
}
