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

/** Converts a timestamp with an offset to the UTC form that the API returns. */
export function formatUtc(timestamp: string): string {
  return new Date(timestamp).toISOString();
}
