export const consent = {
  title: 'Who writes your results?',
  messageWithProvider:
    'With AI writing on, the language service {{provider}} turns your choices into words. With it off, Octavo composes them from its own library. You get every feature either way.',
  messageWithoutProvider:
    'Octavo composes them from its own library. No language service is connected, and we’ll ask you before we ever use one.',
  toggleLabel: 'AI writing',
  toggleOnWithProvider: 'Written by {{provider}}',
  toggleOnWithoutProvider: 'Allowed, but no service is connected',
  toggleOff: 'New text comes from Octavo’s library',
  captionWithoutProvider: 'If a service is connected',
  sent: {
    label: 'What is sent',
    description:
      'The pill, your trait tags, the wording of your choices and the part of the day.',
  },
  neverSent: {
    label: 'What is never sent',
    description: 'Your e-mail, account, location, time zone or any date.',
  },
  purpose: {
    label: 'What it is used for',
    description: 'Only to write your text. Never for training.',
  },
  confirm: 'Continue',
  changeLater: 'You can change this in Settings at any time.',
} as const;
