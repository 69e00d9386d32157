import {randomUUID} from 'node:crypto';
import type {FullAccount, FullServer} from '../support/full-account.ts';
import type {TestClient} from '../support/index.ts';
import {createSubmission} from '../support/quiz.ts';
import type {Operation} from './operations.ts';

export interface RequestInput {
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
  headers?: Record<string, string>;
  body?: unknown;
}

/** Returns an input with which `operation` succeeds for `account`. */
export async function createValidInput(
  server: FullServer,
  account: FullAccount,
  {operationId, path}: Operation,
): Promise<RequestInput> {
  const {attempt, capsule, chapter, guide, readingState, receipt} = account;
  const {email} = account.user;
  switch (operationId) {
    case 'requestCode':
      return {body: {email}};
    case 'verifyCode':
      await account.client.post('/auth/code', {email});
      return {
        body: {
          email,
          code: server.mailer.getLatestCode(email),
          timezone: 'UTC',
        },
      };
    case 'updateUser':
      return {body: {aiConsent: true}};
    case 'getIllustrations':
      return {path: {pillId: 'love'}};
    case 'submitAttempt':
      return {path: {id: attempt.id}, body: createSubmission()};
    case 'listAttempts':
      return {query: {pillId: 'love', cursor: attempt.id}};
    case 'updateCapsule':
      return {path: {id: capsule.id}, body: {done: false}};
    case 'openRainbowSlot':
      return {path: {slot: 'evening'}};
    case 'saveReadingState':
      return {body: {...readingState, page: 3}};
    case 'submitReport':
      return {
        path: {id: randomUUID()},
        body: {contentKind: 'card', contentId: attempt.id, reason: 'other'},
      };
    case 'getAudio':
      return {
        path: {kind: 'guide', contentId: guide.id},
        query: {revision: guide.audioUrl.split('=')[1]},
      };
    case 'verifyPurchase':
      return {body: {store: 'googlePlay', receipt, transferConfirmed: false}};
    case 'receiveStoreNotification': {
      const {authorization, body} = await server.googlePlay.createNotification({
        testNotification: {},
      });
      return {
        path: {store: 'googlePlay'},
        headers: {Authorization: authorization},
        body,
      };
    }
  }
  if (path.startsWith('/attempts/{id}')) {
    return {path: {id: attempt.id}};
  }
  return path.startsWith('/book/chapters/{id}') ? {path: {id: chapter.id}} : {};
}

/** Unlike encodeURIComponent, this accepts a lone surrogate. */
function encodeParameter(value: unknown) {
  const text =
    typeof value === 'string' ? value : JSON.stringify(value ?? null);
  return new URLSearchParams({'': text}).toString().slice(1);
}

export function sendOperation(
  client: TestClient,
  operation: Operation,
  input: RequestInput,
) {
  const path = operation.path.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeParameter(input.path?.[name]),
  );
  const query = Object.entries(input.query ?? {})
    .map(([name, value]) => `${name}=${encodeParameter(value)}`)
    .join('&');
  return client.sendRequest(
    operation.method,
    `${path}?${query}`,
    input.body,
    input.headers,
  );
}
