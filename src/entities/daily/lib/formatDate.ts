import moment, {type MomentInput} from 'moment';

export function formatWeekday(date: MomentInput): string {
  return moment(date).format('dddd');
}

export function formatLongDate(date: MomentInput): string {
  return moment(date).format('dddd D MMMM');
}
