import moment, {type Moment} from 'moment';

// iOS keeps at most 64 pending notifications per app.
const REMINDER_COUNT = 30;

/** The next 30 instants after `now` at which the wall clock of `now`'s zone reads `time` ("HH:mm"). */
export function getReminderDates(time: string, now: Moment): Moment[] {
  const clockTime = moment.utc(time, 'HH:mm', true);
  if (!clockTime.isValid()) {
    throw new RangeError(
      `time must have the format HH:mm, received "${time}".`,
    );
  }

  return Array.from({length: REMINDER_COUNT + 1}, (_, dayOffset) =>
    now
      .clone()
      .startOf('day')
      .add(dayOffset, 'days')
      .hour(clockTime.hour())
      .minute(clockTime.minute()),
  )
    .filter(date => date.isAfter(now))
    .slice(0, REMINDER_COUNT);
}
