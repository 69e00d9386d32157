export interface Clock {
  getCurrentTime(): Date;
}

export const systemClock: Clock = {
  getCurrentTime: () => new Date(),
};

/** Parses a client's `timestamp`, limited to `maximum` because its clock can run ahead. */
export function capTimestamp(timestamp: string, maximum: Date): Date {
  return new Date(Math.min(Date.parse(timestamp), maximum.getTime()));
}
