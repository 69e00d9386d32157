/** Short enough that generated text is on screen within half a second of being stored. */
export const GENERATION_POLL_INTERVAL_MS = 300;
