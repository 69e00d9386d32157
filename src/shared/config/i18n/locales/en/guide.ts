export const guide = {
  title: 'Full guide',
  strengths: 'Strengths',
  blindSpots: 'Blind spots',
  tryThisMonth: 'Try this month',
  questions: 'Questions to sit with',
} as const;
