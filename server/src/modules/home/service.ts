import moment from 'moment-timezone';
import {PILL_IDS, type PillId} from '../../content/index.ts';
import type {Dependencies} from '../../dependencies.ts';
import {getGenerationStatus} from '../../generation/generation-jobs.ts';
import {getSetProgress, type SetProgress} from '../attempts/set-progress.ts';
import {serializeEntitlement} from '../entitlements/access.ts';
import {serializeUser} from '../users/service.ts';
import type {UserContext} from '../users/user-context.ts';
import type {Home, PillProgress} from './schemas.ts';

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
      submittedAt: submittedAt.toISOString(),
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
        status:
          getGenerationStatus(null, generationDeadline, now) === 'pending'
            ? 'submitted'
            : 'failed',
      })),
  };
}

export async function getHome(
  {clock, database, languageService}: Dependencies,
  {access, entitlements, user}: UserContext,
): Promise<Home> {
  const progress = await getSetProgress(database, user.id);
  const now = clock.getCurrentTime();
  return {
    user: serializeUser(user, languageService),
    date: moment.tz(now, user.timezone).format('YYYY-MM-DD'),
    access,
    entitlements: entitlements.map(serializeEntitlement),
    pills: PILL_IDS.map(pillId => getPillProgress(pillId, progress, now)),
  };
}
