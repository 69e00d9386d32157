/** Short enough that generated text is on screen within half a second of being stored. */
export const GENERATION_POLL_INTERVAL_MS = 200;

/** For generated text that no screen is waiting for. */
export const BACKGROUND_POLL_INTERVAL_MS = 3_000;
