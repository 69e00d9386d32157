import {expect, it} from 'vitest';
import {createTestServer} from '../../../test/support/index.ts';
import {deleteExpiredCodesJob} from './jobs.ts';
import {signInCodes} from './tables.ts';

it.each([
  ['2027-01-04T09:09:59Z', 1],
  ['2027-01-04T09:10:01Z', 0],
])(
  'at %s, leaves %i codes that were sent at 09:00',
  async (time, expectedRowCount) => {
    const {clock, createClient, database, dependencies} =
      await createTestServer();
    await createClient().post('/auth/code', {email: 'player@example.com'});
    clock.setTime(time);

    await deleteExpiredCodesJob.run(dependencies, {});

    expect(await database.$count(signInCodes)).toBe(expectedRowCount);
  },
);
