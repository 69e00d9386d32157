import {createHmac, randomInt} from 'node:crypto';
import {and, eq, gt, lt, notExists, sql} from 'drizzle-orm';
import {definePreparedQuery, type Database} from '../../db/database.ts';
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

const matchesEmail = eq(signInCodes.emailHash, sql.placeholder('emailHash'));
const matchesCode = eq(signInCodes.codeHash, sql.placeholder('codeHash'));
const isUnexpired = gt(signInCodes.expiresAt, sql.placeholder('now'));
const isUnlocked = lt(signInCodes.failureCount, MAX_FAILURE_COUNT);
const isFailure = sql`not ${matchesCode} and ${isUnexpired}`;

/**
 * Deletes an accepted code or counts a failure. It is one statement, so that
 * parallel tries can neither exceed the limit nor use a code twice.
 */
const recordTry = definePreparedQuery(database => {
  const accepted = database.$with('accepted').as(
    database
      .delete(signInCodes)
      .where(and(matchesEmail, matchesCode, isUnexpired, isUnlocked))
      .returning(),
  );
  const rejected = database.$with('rejected').as(
    database
      .update(signInCodes)
      .set({
        failureCount: sql`${signInCodes.failureCount} + (${isFailure})::int`,
      })
      .where(and(matchesEmail, notExists(database.select().from(accepted))))
      .returning(),
  );
  return database
    .with(accepted, rejected)
    .select()
    .from(accepted)
    .fullJoin(rejected, sql`true`)
    .prepare('record_sign_in_code_try');
});

async function checkCode(
  database: Database,
  emailHash: string,
  codeHash: string,
  now: Date,
): Promise<CodeRejection | null> {
  const [result] = await recordTry(database).execute({
    emailHash,
    codeHash,
    now,
  });
  const {accepted, rejected} = result ?? {};
  if (accepted) {
    return null;
  }
  if (rejected && rejected.failureCount >= MAX_FAILURE_COUNT) {
    return 'code_locked';
  }
  if (rejected && rejected.expiresAt <= now) {
    return 'code_expired';
  }
  return 'code_invalid';
}

/** Deletes the address's code if `code` matches it, and throws otherwise. */
export async function consumeCode(
  {authSecret, clock, database, rateLimiters}: Dependencies,
  {email, purpose, code}: CodeRequest & {code: string},
  clientIp: string,
): Promise<void> {
  await enforceRateLimit(rateLimiters.verificationsPerIp, clientIp);
  const rejection = await checkCode(
    database,
    computeKeyedHash(authSecret, email),
    computeKeyedHash(authSecret, email, purpose, code),
    clock.getCurrentTime(),
  );
  if (rejection) {
    throw new ApiError(rejection, REJECTION_MESSAGES[rejection]);
  }
}
