import type {Dependencies} from '../src/dependencies.ts';
import {openCapsule, setCapsuleDone} from '../src/modules/capsules/service.ts';
import {openRainbowSlot} from '../src/modules/rainbow/service.ts';
import type {UserContext} from '../src/modules/users/user-context.ts';

const DAY_MS = 24 * 60 * 60 * 1000;
const PAID_DAY_COUNT = 25;
/** Leaves a free capsule for the current date. */
const FREE_DAY_COUNT = 2;

/** Opens a template capsule and a Rainbow part on each of the preceding dates. */
export async function createDailyHistory(
  dependencies: Dependencies,
  userContext: UserContext,
): Promise<void> {
  const {clock, database} = dependencies;
  const {access, user} = userContext;
  const dayCount = access.current.isPaid ? PAID_DAY_COUNT : FREE_DAY_COUNT;

  for (let dayOffset = dayCount; dayOffset > 0; dayOffset--) {
    const time = new Date(
      clock.getCurrentTime().getTime() - dayOffset * DAY_MS,
    );
    const pastDependencies: Dependencies = {
      ...dependencies,
      clock: {getCurrentTime: () => time},
      languageService: null,
    };
    const capsule = await openCapsule(pastDependencies, userContext);
    await setCapsuleDone(database, user.id, capsule.id, dayOffset % 3 !== 1);
    await openRainbowSlot(pastDependencies, userContext, 'morning');
  }
}
