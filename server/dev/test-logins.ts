import {randomUUID} from 'node:crypto';
import {getPill, type SetRevision} from '../src/catalog/catalog.ts';
import type {Answer, PillId} from '../src/content/index.ts';
import {requireValue} from '../src/content/require-value.ts';
import type {Dependencies} from '../src/dependencies.ts';
import {submitAttempt} from '../src/modules/attempts/service.ts';
import {findUserContext} from '../src/modules/users/user-context.ts';
import {users} from '../src/modules/users/tables.ts';
import {createDailyHistory} from './daily-history.ts';
import {setEntitlement, type EntitlementSetting} from './entitlements.ts';

const DAY_MS = 24 * 60 * 60 * 1000;

interface TestLogin {
  email: string;
  description: string;
  entitlement?: EntitlementSetting;
  /** Oldest first, one a day. */
  playedSets: [PillId, number][];
}

export const TEST_LOGINS: TestLogin[] = [
  {email: 'new@example.com', description: 'no history', playedSets: []},
  {
    email: 'free@example.com',
    description: 'two results, no purchase',
    playedSets: [
      ['love', 1],
      ['mind', 1],
    ],
  },
  {
    email: 'pill@example.com',
    description: 'Love unlocked',
    entitlement: {kind: 'pill', pillId: 'love'},
    playedSets: [
      ['love', 1],
      ['love', 2],
      ['career', 1],
    ],
  },
  {
    email: 'all-access@example.com',
    description: 'All-access, four pills played',
    entitlement: {kind: 'allAccess'},
    playedSets: [
      ['love', 1],
      ['career', 1],
      ['love', 2],
      ['creativity', 1],
      ['love', 3],
      ['love', 1],
      ['friendship', 1],
    ],
  },
];

function createAnswers(set: SetRevision, offset: number): Answer[] {
  return set.questions.map(({id, choices}, questionIndex) => ({
    questionId: id,
    choiceId: requireValue(
      choices[(questionIndex + offset) % choices.length],
      `choice of question ${id}`,
    ).id,
  }));
}

async function createHistory(
  dependencies: Dependencies,
  userId: string,
  {playedSets}: TestLogin,
): Promise<void> {
  const userContext = await findUserContext(dependencies, userId);
  if (!userContext || playedSets.length === 0) {
    return;
  }
  for (const [playIndex, [pillId, setIndex]] of playedSets.entries()) {
    const set = requireValue(
      getPill(userContext.catalog, pillId).sets[setIndex - 1],
      `set ${setIndex} of pill ${pillId}`,
    );
    const time = new Date(
      Date.now() - (playedSets.length - playIndex) * DAY_MS,
    ).toISOString();
    await submitAttempt(dependencies, userContext, randomUUID(), {
      pillId,
      setIndex,
      setRevision: set.revision,
      answers: createAnswers(set, playIndex),
      startedAt: time,
      submittedAt: time,
    });
  }
  await createDailyHistory(dependencies, userContext);
}

/** Creates the test logins that do not exist yet. */
export async function createTestLogins(
  dependencies: Dependencies,
): Promise<void> {
  const {clock, database} = dependencies;
  for (const login of TEST_LOGINS) {
    const now = clock.getCurrentTime();
    const [user] = await database
      .insert(users)
      .values({
        email: login.email,
        timezone: 'Europe/London',
        createdAt: now,
        consentConfirmedAt: login.playedSets.length > 0 ? now : null,
      })
      .onConflictDoNothing()
      .returning();
    if (!user) {
      continue;
    }
    if (login.entitlement) {
      await setEntitlement(database, user.id, login.entitlement);
    }
    await createHistory(dependencies, user.id, login);
  }
}
