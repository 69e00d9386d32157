export const traits = {
  steady: 'Steady',
  curious: 'Curious',
  bold: 'Bold',
  tender: 'Tender',
  playful: 'Playful',
  reflective: 'Reflective',
  independent: 'Independent',
  generous: 'Generous',
} as const;
