import {randomUUID} from 'node:crypto';
import type {AttemptSubmission} from '../../src/modules/attempts/schemas.ts';
import {createFixtureAnswers} from '../fixture-content.ts';
import type {TestClient} from './test-client.ts';

interface QuizOptions extends Partial<AttemptSubmission> {
  id?: string;
  /** One letter per question. The default, `aaaaaa`, ranks steady, playful, curious. */
  choices?: string;
}

export function submitQuiz(
  client: TestClient,
  {
    id = randomUUID(),
    pillId = 'love',
    setIndex = 1,
    choices,
    ...overrides
  }: QuizOptions = {},
) {
  return client.put(`/attempts/${id}`, {
    pillId,
    setIndex,
    setRevision: 1,
    answers: createFixtureAnswers(pillId, setIndex, choices),
    startedAt: '2027-01-04T08:00:00Z',
    submittedAt: '2027-01-04T08:05:00Z',
    ...overrides,
  });
}
