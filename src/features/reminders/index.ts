export {
  useReminderPermissionQuery,
  useRequestReminderPermission,
} from './hooks/useReminderPermission';
export {useReminderSchedule} from './hooks/useReminderSchedule';
export {ReminderPicker} from './ui/ReminderPicker';
