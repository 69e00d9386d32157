import moment from 'moment-timezone';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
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

function formatDate(time: Date): string {
  return time.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function addDays(date: string, dayCount: number): string {
  return formatDate(new Date(Date.parse(date) + dayCount * DAY_MS));
}

/** Returns the Monday of the ISO week that contains `date`. */
export function getWeekStart(date: string): string {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return addDays(date, -daysSinceMonday);
}

export function getDaysSinceEpoch(date: string): number {
  return Date.parse(date) / DAY_MS;
}

function getZone(timezone: string): moment.MomentZone {
  const zone = moment.tz.zone(timezone);
  if (!zone) {
    throw new Error(`Unknown time zone "${timezone}"`);
  }
  return zone;
}

/** Returns a Date whose UTC fields are the wall-clock time in `timezone`. */
function getClockTime(timezone: string, now: Date): Date {
  const offsetMinutes = getZone(timezone).utcOffset(now.getTime());
  return new Date(now.getTime() - offsetMinutes * MINUTE_MS);
}

function getDateStart(timezone: string, date: string): Date {
  const clockTimeMs = Date.parse(date);
  const offsetMinutes = getZone(timezone).parse(clockTimeMs);
  return new Date(clockTimeMs + offsetMinutes * MINUTE_MS);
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
  const clockDate = formatDate(getClockTime(timezone, now));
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
  const midnight = getDateStart(timezone, addDays(date, 1));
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
  const clockTime = getClockTime(calendar.timezone, now);
  const isBeforeMorning =
    clockTime.getUTCHours() < MORNING_START_HOUR &&
    formatDate(clockTime) === date;
  return isBeforeMorning ? addDays(date, -1) : date;
}
