export const settings = {
  title: 'Settings',
  groups: {writing: 'Writing', account: 'Your account', about: 'About'},
  sentData: {
    label: 'See what is sent',
    description: 'Exactly what AI writing receives',
    exampleCaption: 'For one of your cards',
    kind: 'Kind of text',
    kindValue: 'Result card',
    pill: 'Pill',
    traits: 'Trait tags',
    choices: 'Your choices',
  },
  export: {
    label: 'Export my data',
    description: 'Everything, as one JSON file',
    error: 'We couldn’t export your data. Check your connection and try again.',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'Your results stay in your account. Everything saved on this phone is cleared.',
    unsentMessage:
      'Some of your answers or changes haven’t been sent yet. Signing out now will lose them.',
    confirm: 'Yes, sign out',
    stay: 'Stay signed in',
  },
  deletion: {
    label: 'Delete my data',
    description: 'Your account and everything in it',
    title: 'This can’t be undone',
    message:
      'We’ll delete your account, answers, cards, guides, capsules, Rainbows, book and audio. You’re signed out at once, and everything is gone within 30 days.',
    subscriptionNote:
      'A subscription continues until you cancel it in your store.',
    manageSubscription: 'Manage subscription',
    confirmationWord: 'DELETE',
    confirmationLabel: 'Type DELETE to confirm',
  },
  notAdvice: {
    label: 'Not advice',
    description:
      'Octavo is for self-discovery and entertainment. It isn’t a health service, and nothing in it is medical, financial or legal advice.',
  },
  version: 'Octavo {{version}}',
} as const;
