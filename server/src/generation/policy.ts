import type {Transaction} from '../db/database.ts';
import type {Dependencies} from '../dependencies.ts';
import {getDailyCallLimit} from '../modules/purchases/sandbox-quota.ts';
import {canUseLanguageService} from '../modules/users/consent.ts';
import {findUserContext, lockUser} from '../modules/users/user-context.ts';
import {incrementCallCount} from './call-limit.ts';
import {
  InvalidOutputError,
  LanguageServiceError,
  type ContentWriterInput,
} from './content-writer.ts';
import type {ContentKind, OutputByKind} from './output-schemas.ts';
import {validateOutput} from './output-validation.ts';
import type {ContentSource} from './schemas.ts';

/** The first call and one regeneration. */
const MAX_CALL_COUNT = 2;

export interface GenerationRequest<Kind extends ContentKind> {
  userId: string;
  input: ContentWriterInput<Kind>;
  deadline: Date;
  composeTemplate: () => OutputByKind[Kind];
  /** Runs with the user's row locked. It must keep content that was stored in the meantime. */
  storeContent: (
    transaction: Transaction,
    content: OutputByKind[Kind],
    source: ContentSource,
  ) => Promise<unknown>;
  /** Records a timeout, refusal or connection error. Without it, those store the template. */
  markFailed?: () => Promise<unknown>;
}

type WriteResult<Output> =
  {type: 'written'; output: Output} | {type: 'useTemplate'} | {type: 'failed'};

function getFailureOutcome(error: unknown): string {
  if (error instanceof InvalidOutputError) {
    return 'invalid_output';
  }
  return error instanceof LanguageServiceError
    ? error.reason
    : 'unexpected_error';
}

async function writeContent<Kind extends ContentKind>(
  dependencies: Dependencies,
  {userId, input, deadline}: GenerationRequest<Kind>,
): Promise<WriteResult<OutputByKind[Kind]>> {
  const {clock, database, languageService, logger} = dependencies;
  const remainingMs = deadline.getTime() - clock.getCurrentTime().getTime();
  const signal =
    remainingMs > 0 ? AbortSignal.timeout(remainingMs) : AbortSignal.abort();

  for (let callIndex = 0; callIndex < MAX_CALL_COUNT; callIndex++) {
    const userContext = await findUserContext(dependencies, userId);
    if (
      !userContext ||
      !canUseLanguageService(userContext.user, languageService)
    ) {
      return {type: 'useTemplate'};
    }
    if (signal.aborted) {
      return {type: 'failed'};
    }
    const now = clock.getCurrentTime();
    const callLimit = getDailyCallLimit(
      userContext.entitlements,
      now,
      languageService.dailyCallLimit,
    );
    if ((await incrementCallCount(database, userId, now)) > callLimit) {
      return {type: 'useTemplate'};
    }

    const startTime = performance.now();
    const logCall = (outcome: string, detail?: string): void => {
      const durationMs = Math.round(performance.now() - startTime);
      logger[outcome === 'written' ? 'info' : 'warn'](
        {kind: input.kind, durationMs, outcome, detail},
        'Language service call',
      );
    };
    try {
      const rawOutput = await languageService.writer.write(input, signal);
      const output = validateOutput(
        input.kind,
        rawOutput,
        userContext.catalog.blockedTerms,
      );
      logCall('written');
      return {type: 'written', output};
    } catch (error) {
      // Only the message is logged, because a cause can quote the output.
      logCall(
        getFailureOutcome(error),
        error instanceof Error ? error.message : undefined,
      );
      if (!(error instanceof InvalidOutputError)) {
        return {type: 'failed'};
      }
    }
  }
  return {type: 'useTemplate'};
}

/**
 * The one generation policy for every content kind. Returns false when it
 * stored nothing: after markFailed, or for a user who has requested deletion.
 */
export async function generateContent<Kind extends ContentKind>(
  dependencies: Dependencies,
  request: GenerationRequest<Kind>,
): Promise<boolean> {
  const result = await writeContent(dependencies, request);
  if (result.type === 'failed' && request.markFailed) {
    await request.markFailed();
    return false;
  }
  return dependencies.database.transaction(async transaction => {
    const user = await lockUser(transaction, request.userId);
    if (!user) {
      return false;
    }
    if (
      result.type === 'written' &&
      canUseLanguageService(user, dependencies.languageService)
    ) {
      await request.storeContent(transaction, result.output, 'ai');
    } else {
      await request.storeContent(
        transaction,
        request.composeTemplate(),
        'template',
      );
    }
    return true;
  });
}
