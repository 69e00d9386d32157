import * as fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {travelArbitrary} from '../../test/support/travel.ts';
import {
  changeTimezone,
  getDateEnd,
  getEveningDate,
  getLocalDate,
  getWeekStart,
  type UserCalendar,
} from './local-date.ts';

function createCalendar(timezone: string): UserCalendar {
  return {timezone, timezoneChangeDate: null, timezoneEffectiveAt: null};
}

function leaveLondon(timezone: string, time: string) {
  return changeTimezone(
    createCalendar('Europe/London'),
    timezone,
    new Date(time),
  );
}

it.each([
  ['2026-12-28', '2026-12-28'],
  ['2027-01-03', '2026-12-28'],
  ['2027-01-04', '2027-01-04'],
])('keys the week of %s by %s', (date, expectedMonday) => {
  expect(getWeekStart(date)).toBe(expectedMonday);
});

it.each([
  ['2027-03-27T23:59:59Z', '2027-03-27'],
  ['2027-03-28T00:00:00Z', '2027-03-28'],
  ['2027-03-28T23:00:00Z', '2027-03-29'],
])('dates %s as %s in London', (time, expectedDate) => {
  expect(getLocalDate(createCalendar('Europe/London'), new Date(time))).toBe(
    expectedDate,
  );
});

it.each([
  ['2027-01-04T23:59:00Z', '2027-01-04'],
  ['2027-01-05T00:00:00Z', '2027-01-05'],
  ['2027-01-05T15:00:00Z', '2027-01-06'],
])('dates %s as %s after eastward travel', (time, expectedDate) => {
  const calendar = leaveLondon('Asia/Tokyo', '2027-01-04T16:00:00Z');

  expect(getLocalDate(calendar, new Date(time))).toBe(expectedDate);
});

it.each([
  ['2027-01-04T01:00:00Z', '2027-01-04'],
  ['2027-01-05T07:59:00Z', '2027-01-04'],
  ['2027-01-05T08:00:00Z', '2027-01-05'],
])('dates %s as %s after westward travel', (time, expectedDate) => {
  const calendar = leaveLondon('America/Los_Angeles', '2027-01-04T01:00:00Z');

  expect(getLocalDate(calendar, new Date(time))).toBe(expectedDate);
});

it('ignores a time zone that was replaced before it took effect', () => {
  const calendar = changeTimezone(
    leaveLondon('America/Los_Angeles', '2027-01-04T10:00:00Z'),
    'Europe/London',
    new Date('2027-01-04T11:00:00Z'),
  );

  expect(getLocalDate(calendar, new Date('2027-01-05T00:00:00Z'))).toBe(
    '2027-01-05',
  );
});

it.each([
  ['2027-03-28T03:59:00Z', '2027-03-27'],
  ['2027-03-28T04:00:00Z', '2027-03-28'],
])(
  'assigns %s to the evening of %s when London’s clocks change',
  (time, expectedDate) => {
    expect(
      getEveningDate(createCalendar('Europe/London'), new Date(time)),
    ).toBe(expectedDate);
  },
);

it('does not return to an ended evening after eastward travel', () => {
  const calendar = leaveLondon('Asia/Tokyo', '2027-01-04T16:00:00Z');

  expect(getEveningDate(calendar, new Date('2027-01-04T16:00:00Z'))).toBe(
    '2027-01-04',
  );
});

describe('for any itinerary', () => {
  interface TravelState {
    previous: UserCalendar;
    previousTime: Date;
    calendar: UserCalendar;
    time: Date;
  }

  function checkEveryStep(checkState: (state: TravelState) => void) {
    const property = fc.property(
      travelArbitrary,
      ({initialTimezone, steps}) => {
        let previous = createCalendar(initialTimezone);
        let previousTime = new Date(0);
        for (const {time, timezone} of steps) {
          const calendar = timezone
            ? changeTimezone(previous, timezone, time)
            : previous;
          checkState({previous, previousTime, calendar, time});
          previous = calendar;
          previousTime = time;
        }
      },
    );
    return fc.assert(property, {seed: 6, numRuns: 200});
  }

  it('never moves the date back', async () => {
    await checkEveryStep(({previous, previousTime, calendar, time}) => {
      expect(
        getLocalDate(calendar, time) >= getLocalDate(previous, previousTime),
      ).toBe(true);
    });
  });

  it('keeps the date when a time zone is reported', async () => {
    await checkEveryStep(({previous, calendar, time}) => {
      expect(getLocalDate(calendar, time)).toBe(getLocalDate(previous, time));
    });
  });

  it('changes the date exactly at its stated end', async () => {
    await checkEveryStep(({calendar, time}) => {
      const date = getLocalDate(calendar, time);
      const dateEnd = getDateEnd(calendar, date);

      expect(getLocalDate(calendar, new Date(dateEnd.getTime() - 1))).toBe(
        date,
      );
      expect(getLocalDate(calendar, dateEnd)).not.toBe(date);
    });
  });
});
