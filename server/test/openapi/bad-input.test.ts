import * as fc from 'fast-check';
import {expect, it} from 'vitest';
import {createFullAccount, createFullServer} from '../support/full-account.ts';
import {listInputFields, OPERATIONS, type Operation} from './operations.ts';
import {
  createValidInput,
  sendOperation,
  type RequestInput,
} from './requests.ts';

const GENERATED_VALUES_PER_FIELD = 20;

const EDGE_VALUES = Object.values({
  types: [undefined, null, true, [], {}, [[null]]],
  numbers: [0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, '1e999'],
  lengths: ['', ' ', 'x'.repeat(5000)],
  encodings: ['\0', 'a\0b', '\ud800', 'a\udfff@example.com'],
  syntax: ['__proto__', 'constructor', "'", '%', '{', 'a\r\nb'],
  dates: ['0000-01-01', '2027-02-30', '9999-12-31', 'infinity'],
  times: [
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
    '2027-01-04T23:59:60Z',
    '+275760-09-13T00:00:00Z',
  ],
  ids: ['00000000-0000-0000-0000-000000000000', 'appStore'],
}).flat();

const valueArbitrary: fc.Arbitrary<unknown> = fc.oneof(
  fc.string({unit: 'binary'}),
  fc.jsonValue({maxDepth: 2}),
  fc.maxSafeInteger(),
  fc.uuid(),
  fc.date({noInvalidDate: true}).map(date => date.toISOString()),
);

function replaceField(input: RequestInput, keys: string[], value: unknown) {
  const copy = JSON.parse(JSON.stringify({query: {}, ...input}));
  const parent = keys.slice(0, -1).reduce((object, key) => object[key], copy);
  parent[keys.at(-1)!] = value;
  return copy as RequestInput;
}

/** Changes one field at a time, so that the rest of the request passes validation. */
async function createBadInputs(operation: Operation, validInput: RequestInput) {
  const fields = [...listInputFields(operation), ['query', 'undeclared']];
  const generatedValues = await fc.sample(valueArbitrary, {
    seed: OPERATIONS.indexOf(operation),
    numRuns: GENERATED_VALUES_PER_FIELD,
  });
  const values = [...EDGE_VALUES, ...generatedValues];
  return fields.flatMap(keys =>
    values.map(value => replaceField(validInput, keys, value)),
  );
}

it.each(OPERATIONS)(
  'gives no 5xx and no leak for bad input to $operationId',
  async operation => {
    const server = await createFullServer();
    const account = await createFullAccount(server);
    const {user: otherUser} = await createFullAccount(server);
    const leakPattern = new RegExp(
      `${otherUser.id}|${otherUser.email}|Failed query|node_modules|\\.ts:\\d`,
    );

    async function sendInput(input: RequestInput) {
      // Each DELETE operation ends its session.
      const {client} =
        operation.method === 'DELETE' ? await server.signInUser() : account;
      return sendOperation(client, operation, input);
    }

    const validInput = await createValidInput(server, account, operation);
    expect((await sendInput(validInput)).status).toBeLessThan(300);

    for (const input of await createBadInputs(operation, validInput)) {
      const {status, text} = await sendInput(input);
      expect(status, JSON.stringify(input)).toBeLessThan(500);
      expect(text, JSON.stringify(input)).not.toMatch(leakPattern);
    }
  },
);
