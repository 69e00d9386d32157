import type {ReminderPermission, Reminders} from '../../src/shared/services';

/** Keeps the schedule in memory and shows no notification. */
export class FakeReminders implements Reminders {
  permission: ReminderPermission = 'undetermined';
  scheduledTime: string | null = null;
  systemSettingsOpenCount = 0;

  private readonly pressListeners = new Set<() => void>();

  async schedule(time: string): Promise<void> {
    this.scheduledTime = time;
  }

  async cancel(): Promise<void> {
    this.scheduledTime = null;
  }

  async getPermission(): Promise<ReminderPermission> {
    return this.permission;
  }

  /** Grants an undetermined permission. A denied one stays denied, as on a phone. */
  async requestPermission(): Promise<ReminderPermission> {
    if (this.permission === 'undetermined') {
      this.permission = 'granted';
    }
    return this.permission;
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }

  onPress(listener: () => void): () => void {
    this.pressListeners.add(listener);
    return () => this.pressListeners.delete(listener);
  }

  pressReminder(): void {
    this.pressListeners.forEach(listener => listener());
  }
}
