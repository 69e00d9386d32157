export const native = {
  reminders: {
    channelName: 'Daily reminder',
    title: 'A moment for you',
    // Each line must hold for a free player with no capsules left this week.
    bodies: {
      sunday: 'A slow minute to end the week, if you feel like it.',
      monday: 'A new week, a fresh page. See what today holds.',
      tuesday: 'There is something small to notice today.',
      wednesday: 'Halfway through the week. Pause here for a minute.',
      thursday: 'Which side of you is out today?',
      friday: 'One quiet thought to take into the weekend.',
      saturday: 'No rush. Today’s page is here when you are.',
    },
  },
  timePicker: {
    title: 'Reminder time',
    confirm: 'Set reminder',
    cancel: 'Cancel',
  },
} as const;
