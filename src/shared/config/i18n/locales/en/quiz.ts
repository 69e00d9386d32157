export const quiz = {
  progress: 'Quiz progress',
  counter: '{{position}} of {{questionCount}}',
  choices: 'What do you do?',
  next: 'Next',
  finish: 'See my result',
} as const;
