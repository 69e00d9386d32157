import type {Clock} from '../src/clock.ts';

/** Keeps running from the time that it was set to. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  getCurrentTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  /** Null returns to the system time. */
  setTime(time: string | null): void {
    this.offsetMs = time === null ? 0 : Date.parse(time) - Date.now();
  }
}
