import type {Capsule} from '../../src/modules/capsules/schemas.ts';
import type {TestClient} from './test-client.ts';
import type {TestClock} from './test-clock.ts';

/** Opens a capsule at 09:00 UTC on each of `dates`. */
export async function openCapsules(
  client: TestClient,
  clock: TestClock,
  dates: string[],
) {
  const capsules: Capsule[] = [];
  for (const date of dates) {
    clock.setTime(`${date}T09:00:00Z`);
    capsules.push((await client.put('/capsules/today')).body);
  }
  return capsules;
}
