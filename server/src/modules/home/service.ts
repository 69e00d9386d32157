import {getDateEnd} from '../../calendar/local-date.ts';
import {PILL_IDS, type PillId} from '../../content/index.ts';
import type {Dependencies} from '../../dependencies.ts';
import {getGenerationStatus} from '../../generation/generation-jobs.ts';
import type {SetProgress} from '../attempts/set-progress.ts';
import {summarizeCapsules} from '../capsules/summary.ts';
import {serializeEntitlement} from '../entitlements/access.ts';
import {getRainbowScope, summarizeRainbow} from '../rainbow/summary.ts';
import {serializeUser} from '../users/service.ts';
import type {UserContext} from '../users/user-context.ts';
import {selectHomeRows} from './queries.ts';
import type {Home, PillProgress} from './schemas.ts';

function getUnfinishedStatus(
  generationDeadline: string | null,
  now: Date,
): 'submitted' | 'failed' {
  return getGenerationStatus(null, generationDeadline, now) === 'pending'
    ? 'submitted'
    : 'failed';
}

function getPillProgress(
  pillId: PillId,
  progress: SetProgress,
  now: Date,
): PillProgress {
  const results = progress.results
    .filter(result => result.pillId === pillId)
    .map(({id, setIndex, title, traits, submittedAt}) => ({
      attemptId: id,
      setIndex,
      title,
      traits,
      submittedAt,
    }));
  return {
    id: pillId,
    completedSetCount: results.length,
    newestResult: results[0] ?? null,
    setResults: results.toSorted((a, b) => a.setIndex - b.setIndex),
    unfinishedAttempts: progress.unfinishedAttempts
      .filter(attempt => attempt.pillId === pillId)
      .map(({id, setIndex, generationDeadline}) => ({
        attemptId: id,
        setIndex,
        status: getUnfinishedStatus(generationDeadline, now),
      })),
  };
}

export async function getHome(
  {clock, database, languageService}: Dependencies,
  userContext: UserContext,
): Promise<Home> {
  const {access, entitlements, user} = userContext;
  const now = clock.getCurrentTime();
  const scope = getRainbowScope(userContext, now);
  const {progress, weekCapsules, rainbowDays} = await selectHomeRows(
    database,
    user.id,
    scope,
  );
  return {
    user: serializeUser(user, languageService),
    date: scope.date,
    dateEndsAt: getDateEnd(user, scope.date).toISOString(),
    access,
    entitlements: entitlements.map(serializeEntitlement),
    pills: PILL_IDS.map(pillId => getPillProgress(pillId, progress, now)),
    capsule: summarizeCapsules(weekCapsules, scope.date, scope.isPaid),
    rainbow: summarizeRainbow(rainbowDays, scope),
  };
}
