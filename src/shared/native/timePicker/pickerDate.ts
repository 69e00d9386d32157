import moment from 'moment';

/** Uses a fixed date, because `time` may not exist today if daylight saving starts. */
export function toPickerDate(time: string): Date {
  return moment(`2026-01-15T${time}`).toDate();
}

export function formatPickerDate(date: Date): string {
  return moment(date).format('HH:mm');
}
