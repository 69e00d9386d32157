import moment from 'moment-timezone';

const DATE_FORMAT = 'YYYY-MM-DD';
const MORNING_START_HOUR = 5;

/** The user columns that decide local dates. Dates are YYYY-MM-DD, so they compare as strings. */
export interface UserCalendar {
  /** The time zone that was last reported. */
  timezone: string;
  /** The local date on which `timezone` was reported. */
  timezoneChangeDate: string | null;
  /** The end of that date in the previous time zone. */
  timezoneEffectiveAt: Date | null;
}

function parseDate(date: string): moment.Moment {
  return moment.utc(Date.parse(date));
}

export function addDays(date: string, dayCount: number): string {
  return parseDate(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Returns the Monday of the ISO week that contains `date`. */
export function getWeekStart(date: string): string {
  return parseDate(date).isoWeekday(1).format(DATE_FORMAT);
}

export function getDaysSinceEpoch(date: string): number {
  return parseDate(date).diff(0, 'days');
}

function isTimezoneChangePending(
  {timezoneEffectiveAt}: UserCalendar,
  now: Date,
): boolean {
  return timezoneEffectiveAt !== null && now < timezoneEffectiveAt;
}

/** The date never moves back: after westward travel it waits for the new time zone. */
export function getLocalDate(calendar: UserCalendar, now: Date): string {
  const {timezone, timezoneChangeDate} = calendar;
  const clockDate = moment.tz(now, timezone).format(DATE_FORMAT);
  if (timezoneChangeDate === null) {
    return clockDate;
  }
  return isTimezoneChangePending(calendar, now) ||
    clockDate < timezoneChangeDate
    ? timezoneChangeDate
    : clockDate;
}

/** Returns the instant at which the user's current local date, `date`, ends. */
export function getDateEnd(
  {timezone, timezoneEffectiveAt}: UserCalendar,
  date: string,
): Date {
  const nextDateParts = parseDate(date).add(1, 'day').toArray();
  const midnight = moment.tz(nextDateParts, timezone).toDate();
  return timezoneEffectiveAt !== null && timezoneEffectiveAt > midnight
    ? timezoneEffectiveAt
    : midnight;
}

/** Returns the columns to store for a reported `timezone`, which takes effect on the next date. */
export function changeTimezone(
  calendar: UserCalendar,
  timezone: string,
  now: Date,
): UserCalendar {
  const date = getLocalDate(calendar, now);
  return {
    timezone,
    timezoneChangeDate: date,
    timezoneEffectiveAt: isTimezoneChangePending(calendar, now)
      ? calendar.timezoneEffectiveAt
      : getDateEnd(calendar, date),
  };
}

/** Returns the previous date between local midnight and 05:00, and otherwise the current date. */
export function getEveningDate(calendar: UserCalendar, now: Date): string {
  const date = getLocalDate(calendar, now);
  const clockTime = moment.tz(now, calendar.timezone);
  const isBeforeMorning =
    clockTime.hour() < MORNING_START_HOUR &&
    clockTime.format(DATE_FORMAT) === date;
  return isBeforeMorning ? addDays(date, -1) : date;
}
