export const PILL_IDS = [
  'love',
  'career',
  'money',
  'mind',
  'friendship',
  'family',
  'purpose',
  'creativity',
] as const;

export type PillId = (typeof PILL_IDS)[number];

export const SET_INDEXES = [1, 2, 3] as const;
