export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

export interface Reminders {
  /** Replaces all scheduled reminders with one a day at `time` ("HH:mm", device wall clock). */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  openSystemSettings(): Promise<void>;
  /** Calls `listener` when a reminder is pressed while the app runs. Returns the unsubscribe function. */
  onPress(listener: () => void): () => void;
}
