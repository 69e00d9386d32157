export {
  useReminderPermissionQuery,
  useRequestReminderPermission,
} from './hooks/useReminderPermission';
export {useReminderSchedule} from './hooks/useReminderSchedule';
