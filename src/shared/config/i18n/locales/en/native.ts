export const native = {
  reminders: {
    channelName: 'Daily reminder',
    title: 'A moment for you',
    // Each line must hold for a free player with no capsules left this week.
    bodyByIsoWeekday: {
      '1': 'A new week, a fresh page. See what today holds.',
      '2': 'There is something small to notice today.',
      '3': 'Halfway through the week. Pause here for a minute.',
      '4': 'Which side of you is out today?',
      '5': 'One quiet thought to take into the weekend.',
      '6': 'No rush. Octavo is here when you are.',
      '7': 'A slow minute to end the week, if you feel like it.',
    },
  },
  playback: {
    channelName: 'Listening',
    title: 'Reading aloud',
    pause: 'Pause',
  },
  timePicker: {
    title: 'Reminder time',
    confirm: 'Set reminder',
    cancel: 'Cancel',
  },
} as const;
