import {createHmac, randomInt} from 'node:crypto';
import {defineBatchedWrite} from '../../db/batched-write.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/errors.ts';
import {enforceRateLimit} from '../../http/rate-limits.ts';
import {composeCodeEmail, type CodePurpose} from './code-email.ts';
import {signInCodes} from './tables.ts';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILURE_COUNT = 5;

const REJECTION_MESSAGES = {
  code_invalid: 'The code is incorrect.',
  code_expired: `The code is older than ${CODE_LIFETIME_MINUTES} minutes. Request a new one.`,
  code_locked: `The code is locked after ${MAX_FAILURE_COUNT} incorrect tries. Request a new one.`,
};

type CodeRejection = keyof typeof REJECTION_MESSAGES;

/** An address has one code at a time, which is valid only for its purpose. */
interface CodeRequest {
  email: string;
  purpose: CodePurpose;
}

export function computeKeyedHash(secret: string, ...values: string[]): string {
  return createHmac('sha256', secret)
    .update(JSON.stringify(values))
    .digest('base64url');
}

export async function sendCode(
  dependencies: Dependencies,
  {email, purpose}: CodeRequest,
  clientIp: string,
): Promise<void> {
  const {authSecret, clock, database, mailer, rateLimiters} = dependencies;
  const emailHash = computeKeyedHash(authSecret, email);
  await enforceRateLimit(rateLimiters.codesPerIp, clientIp);
  await enforceRateLimit(rateLimiters.codesPerAddress, emailHash);

  // Sent before it is stored, so that a failed delivery leaves the previous code valid.
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await mailer.sendMail(
      composeCodeEmail(email, purpose, code, CODE_LIFETIME_MINUTES),
    );
  } catch (error) {
    await rateLimiters.codesPerAddress.reward(emailHash);
    throw new ApiError(
      'service_unavailable',
      'The e-mail could not be sent. Retry shortly.',
      {cause: error},
    );
  }

  const values = {
    codeHash: computeKeyedHash(authSecret, email, purpose, code),
    expiresAt: new Date(
      clock.getCurrentTime().getTime() + CODE_LIFETIME_MINUTES * 60_000,
    ),
    failureCount: 0,
  };
  await database
    .insert(signInCodes)
    .values({emailHash, ...values})
    .onConflictDoUpdate({target: signInCodes.emailHash, set: values});
}

/**
 * Deletes an accepted code or counts a failure. It is one statement, so that
 * parallel tries can neither exceed the limit nor use a code twice.
 */
const recordTry = defineBatchedWrite<
  {emailHash: string; codeHash: string; now: Date},
  {outcome: 'accepted' | CodeRejection}
>({
  name: 'record_sign_in_code_tries',
  inputTypes: {emailHash: 'text', codeHash: 'text', now: 'timestamptz'},
  getKey: input => input.emailHash,
  auxiliaryStatements: {
    accepted: `
      delete from sign_in_codes using input
      where email_hash = input."emailHash" and code_hash = input."codeHash"
        and expires_at > input.now and failure_count < ${MAX_FAILURE_COUNT}
      returning email_hash as key`,
    rejected: `
      update sign_in_codes
      set failure_count = failure_count
        + (code_hash <> input."codeHash" and expires_at > input.now)::int
      from input
      where email_hash = input."emailHash"
        and email_hash not in (select key from accepted)
      returning email_hash as key, case
        when failure_count >= ${MAX_FAILURE_COUNT} then 'code_locked'
        when expires_at <= input.now then 'code_expired'
        else 'code_invalid'
      end as outcome`,
  },
  text: `
    select key, 'accepted' as outcome from accepted
    union all select key, outcome from rejected`,
});

/** Deletes the address's code if `code` matches it, and throws otherwise. */
export async function consumeCode(
  {authSecret, clock, database, rateLimiters}: Dependencies,
  {email, purpose, code}: CodeRequest & {code: string},
  clientIp: string,
): Promise<void> {
  await enforceRateLimit(rateLimiters.verificationsPerIp, clientIp);
  const row = await recordTry(database, {
    emailHash: computeKeyedHash(authSecret, email),
    codeHash: computeKeyedHash(authSecret, email, purpose, code),
    now: clock.getCurrentTime(),
  });
  const outcome = row?.outcome ?? 'code_invalid';
  if (outcome !== 'accepted') {
    throw new ApiError(outcome, REJECTION_MESSAGES[outcome]);
  }
}
