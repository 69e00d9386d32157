export const RAINBOW_SLOTS = ['morning', 'midday', 'evening'] as const;

export type RainbowSlot = (typeof RAINBOW_SLOTS)[number];
