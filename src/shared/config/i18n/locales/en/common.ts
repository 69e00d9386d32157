export const common = {
  appName: 'Octavo',
  back: 'Back',
  close: 'Close',
  dismiss: 'Dismiss',
  cancel: 'Cancel',
  acknowledge: 'Got it',
  retry: 'Retry',
  loading: 'Loading',
  terms: 'Terms',
  privacy: 'Privacy',
  notAdvice: 'For self-discovery and entertainment only. Not\u00A0advice.',
  storageError: 'We couldn’t save that on this phone. It may be out of space.',
  linkError: 'We couldn’t open that page on this phone.',
  offline: {
    title: 'You’re offline',
    message:
      'This page isn’t on your phone yet. It will open by itself when you’re back online.',
  },
  loadError: {
    title: 'That got tangled',
    message: 'We couldn’t load this just now. Nothing of yours is lost.',
  },
  crash: {
    title: 'We lost our page',
    message:
      'Something went wrong on our side. Your answers and results are safe.',
    restart: 'Start again',
  },
} as const;
