export const home = {
  greetings: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  pillsTitle: 'Your eight pills',
  setTotal: '{{completedCount}} of {{totalCount}} sets',
  firstPillHint:
    'Each pill is a two-minute story with six choices. Start with whichever is on your mind.',
  notOpened: 'Not opened yet',
  inProgress: 'In progress',
  offline: 'You’re offline. Quizzes and everything you’ve opened still work.',
  rejectedWrites: {
    settings: 'A change to your settings wasn’t accepted. Please check them.',
    attempt:
      'One set of answers wasn’t accepted, so it has no result. Please play that set again.',
    capsuleDone: 'We couldn’t save a capsule’s Done mark.',
    readingState: 'We couldn’t save your place in the book.',
    chapterRewrite:
      'We couldn’t rewrite one of your chapters. It is unchanged.',
    report: 'We couldn’t send one of your reports.',
  },
} as const;
