export const report = {
  aiLabel: 'Written by AI',
  open: 'Report',
  title: 'Report this text',
  message: 'What is wrong with it? We’ll get the text and your reason.',
  reasons: {
    offensive: 'It’s offensive or upsetting',
    advice: 'It gives health, money or legal advice',
    inaccurate: 'It doesn’t match my choices',
    other: 'Something else',
  },
  thanks: 'Thank you. We’ll look into it.',
} as const;
