import type {Clock} from '../../src/clock.ts';

/** Stands still until it is set or advanced. It starts on a Monday. */
export class TestClock implements Clock {
  private timeMs = Date.parse('2027-01-04T09:00:00Z');

  getCurrentTime() {
    return new Date(this.timeMs);
  }

  setTime(time: string) {
    this.timeMs = Date.parse(time);
  }

  advanceTime(durationMs: number) {
    this.timeMs += durationMs;
  }
}
