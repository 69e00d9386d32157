export {formatLongDate, formatWeekday} from './lib/formatDate';
export {hasDateEnded} from './lib/hasDateEnded';
export {DailyBasisNote} from './ui/DailyBasisNote';
export {FirstPillInvitation} from './ui/FirstPillInvitation';
