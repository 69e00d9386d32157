export const durationsMs = {short: 150, medium: 250, long: 350} as const;
