export const generation = {
  cardTitle: 'Reading your choices',
  guideTitle: 'Writing your guide',
  waitMessage: 'This takes a few moments. You can leave and come back.',
  offlineTitle: 'Your answers are saved',
  offlineMessage: "You're offline. We'll write it when you're back.",
  unsentMessage:
    'We can’t reach Octavo just now. We’ll keep trying, even if you leave this page.',
  failedTitle: 'The words didn’t arrive',
  failedMessage:
    'Your answers are safe. Try once more, or take a quick result composed from the same choices.',
  useTemplate: 'Use quick result',
  requestError: 'We couldn’t reach Octavo. Please try again.',
  backToHome: 'Back to Home',
} as const;
