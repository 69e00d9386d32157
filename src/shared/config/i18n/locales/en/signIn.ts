export const signIn = {
  purposeLine: 'Eight sides of you.\nOne book to keep.',
  introduction:
    'Step into small imagined worlds and see what your choices say. No answer is wrong.',
  emailLabel: 'Your e-mail',
  emailPlaceholder: 'you@example.com',
  sendCode: 'Send me a code',
  sessionEnded:
    'You’ve been signed out. Sign in again and your answers will be waiting.',
  deletionPending:
    'Your data is off this phone. The request to delete your account is waiting for a connection.',
  deletionConfirmed: 'Your account has been deleted.',
  code: {
    title: 'Check your inbox',
    message: 'We sent a six-digit code to {{email}}. It works for 10 minutes.',
    label: 'Six-digit code',
    submit: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
  },
  errors: {
    emailMissing: 'Enter your e-mail and we’ll send you a code.',
    emailInvalid: 'That doesn’t look like an e-mail address.',
    codeIncomplete: 'The code has six digits.',
    codeInvalid: 'That code doesn’t match. Check the newest e-mail.',
    codeExpired: 'That code has expired. Ask for a new one.',
    codeLocked: 'Too many tries for that code. Ask for a new one.',
    rateLimited: 'That’s a lot of tries. Wait a little, then try again.',
    unreachable: 'We couldn’t reach Octavo. Check your connection and retry.',
    unavailable: 'Octavo isn’t answering just now. Retry in a moment.',
  },
} as const;
