import moment from 'moment-timezone';

import {getReminderDates} from './getReminderDates';

function getLondonInstants(time: string, localNow: string) {
  return getReminderDates(time, moment.tz(localNow, 'Europe/London')).map(
    date => date.toISOString(),
  );
}

it('fires at 09:00 in London on both sides of 28 March 2027', () => {
  expect(getLondonInstants('09:00', '2027-03-26T12:00').slice(0, 3)).toEqual([
    '2027-03-27T09:00:00.000Z',
    '2027-03-28T08:00:00.000Z',
    '2027-03-29T08:00:00.000Z',
  ]);
});

it('moves a skipped time forward on that day only', () => {
  expect(getLondonInstants('01:30', '2027-03-28T00:10').slice(0, 2)).toEqual([
    '2027-03-28T01:30:00.000Z',
    '2027-03-29T00:30:00.000Z',
  ]);
});

it('fires once for a time that occurs twice', () => {
  expect(getLondonInstants('01:30', '2027-10-30T12:00').slice(0, 2)).toEqual([
    '2027-10-31T00:30:00.000Z',
    '2027-11-01T01:30:00.000Z',
  ]);
});

it('starts today when the time is still ahead', () => {
  expect(getLondonInstants('09:00', '2027-01-09T08:59')[0]).toBe(
    '2027-01-09T09:00:00.000Z',
  );
});

it('starts tomorrow when the time is now', () => {
  expect(getLondonInstants('09:00', '2027-01-09T09:00')[0]).toBe(
    '2027-01-10T09:00:00.000Z',
  );
});

it.each(['2027-01-09T08:00', '2027-01-09T10:00'])(
  'returns 30 dates at %s',
  localNow => {
    expect(getLondonInstants('09:00', localNow)).toHaveLength(30);
  },
);

it('rejects a time that is not HH:mm', () => {
  expect(() => getLondonInstants('9am', '2027-01-09T08:00')).toThrow(
    'time must have the format HH:mm, received "9am".',
  );
});
