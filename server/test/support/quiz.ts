import {randomUUID} from 'node:crypto';
import type {AttemptSubmission} from '../../src/modules/attempts/schemas.ts';
import {createFixtureAnswers} from '../fixture-content.ts';
import type {TestClient} from './test-client.ts';

interface SubmissionOptions extends Partial<AttemptSubmission> {
  /** One letter per question. The default, `aaaaaa`, ranks steady, playful, curious. */
  choices?: string;
}

export function createSubmission({
  pillId = 'love',
  setIndex = 1,
  choices,
  ...overrides
}: SubmissionOptions = {}) {
  return {
    pillId,
    setIndex,
    setRevision: 1,
    answers: createFixtureAnswers(pillId, setIndex, choices),
    startedAt: '2027-01-04T08:00:00Z',
    submittedAt: '2027-01-04T08:05:00Z',
    ...overrides,
  };
}

export function submitQuiz(
  client: TestClient,
  {id = randomUUID(), ...options}: SubmissionOptions & {id?: string} = {},
) {
  return client.put(`/attempts/${id}`, createSubmission(options));
}
