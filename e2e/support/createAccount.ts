import {randomUUID} from 'node:crypto';
import type {AxiosInstance} from 'axios';

import type {
  Attempt,
  AttemptSubmission,
  Entitlement,
  PillId,
  PillList,
  Session,
} from '../../src/shared/api/generated';
import {createApiClient} from './createApiClient';

type EntitlementGrant = Pick<Entitlement, 'kind'> &
  Partial<Pick<Entitlement, 'pillId' | 'expiresAt' | 'state'>>;

interface AttemptOptions {
  pillId: PillId;
  setIndex?: number;
  /** The choice that answers every question. */
  choiceIndex?: number;
  submittedAt?: string;
}

export interface Account {
  /** A client with this account's session. */
  api: AxiosInstance;
  session: Session;
  setEntitlement(entitlement: EntitlementGrant): Promise<void>;
  submitAttempt(options: AttemptOptions): Promise<Attempt>;
}

async function submitAttempt(
  api: AxiosInstance,
  {
    pillId,
    setIndex = 1,
    choiceIndex = 0,
    submittedAt = new Date().toISOString(),
  }: AttemptOptions,
): Promise<Attempt> {
  const {pills} = (await api.get<PillList>('/pills')).data;
  const questionSet = pills
    .find(pill => pill.id === pillId)
    ?.sets.find(set => set.index === setIndex);
  if (!questionSet?.questions.length) {
    throw new Error(
      `Set ${setIndex} of pill "${pillId}" is locked or does not exist.`,
    );
  }

  const submission: AttemptSubmission = {
    pillId,
    setIndex,
    setRevision: questionSet.revision,
    answers: questionSet.questions.map(question => ({
      questionId: question.id,
      choiceId: question.choices[choiceIndex].id,
    })),
    startedAt: submittedAt,
    submittedAt,
  };
  return (await api.put<Attempt>(`/attempts/${randomUUID()}`, submission)).data;
}

/** Creates a free account that has consented to AI writing. */
export async function createAccount(
  apiUrl: string,
  email: string,
  timezone?: string,
): Promise<Account> {
  const {data: session} = await createApiClient(apiUrl).post<Session>(
    '/dev/sessions',
    {email, timezone},
  );
  const api = createApiClient(apiUrl, session.token);
  await api.patch('/me', {aiConsent: true});

  return {
    api,
    session,
    async setEntitlement(entitlement) {
      await api.put('/dev/entitlements', {email, ...entitlement});
    },
    submitAttempt: options => submitAttempt(api, options),
  };
}
