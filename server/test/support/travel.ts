import * as fc from 'fast-check';
import moment from 'moment-timezone';

const MINUTE_MS = 60_000;

/** Days before a year end or a daylight-saving change; Santiago's and Havana's are at midnight. */
const START_DATES = [
  '2026-12-27',
  '2027-03-12',
  '2027-03-26',
  '2027-04-02',
  '2027-09-03',
  '2027-10-29',
  '2027-11-05',
  '2028-02-27',
  '2028-12-29',
];

const timezoneArbitrary = fc.oneof(
  fc.constantFrom(
    'Europe/London',
    'America/Santiago',
    'America/Havana',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  ),
  fc.constantFrom(...moment.tz.names()),
);

/** A first time zone, then instants in order, each with an optional time zone report. */
export const travelArbitrary = fc
  .record({
    startDate: fc.constantFrom(...START_DATES),
    initialTimezone: timezoneArbitrary,
    steps: fc.array(
      fc.record({
        delayMinutes: fc.integer({min: 0, max: 24 * 60}),
        timezone: fc.option(timezoneArbitrary, {freq: 2}),
      }),
      {minLength: 20, maxLength: 20},
    ),
  })
  .map(({startDate, initialTimezone, steps}) => {
    let timeMs = Date.parse(startDate);
    return {
      initialTimezone,
      steps: steps.map(({delayMinutes, timezone}) => {
        timeMs += delayMinutes * MINUTE_MS;
        return {time: new Date(timeMs), timezone};
      }),
    };
  });
