export const daily = {
  basis: {
    caption: 'From {{pill}} · {{trait}}',
    invitationCaption: 'Make tomorrow’s yours',
    invitation: 'Play a first pill and we’ll write from your own choices.',
  },
  capsule: {
    today: 'Today’s capsule',
    title: '{{weekday}}’s capsule',
    insightCaption: 'A small insight',
    taskCaption: 'A tiny task',
    done: 'Done',
    opening: 'Giving it a twist…',
    setReminder: 'Set a daily reminder',
    tile: {
      available: 'Something small is waiting',
      opened: 'A tiny task, when you’re ready',
      done: 'Done for today',
      locked: 'That’s your three for this week',
      openHint: 'An insight and a tiny task',
      reopenHint: 'Read it again',
      remaining: '{{remainingCount}} of 3 left this week',
      nextFree: 'Next on {{date}}',
      lockedUntil: 'Locked until {{date}}',
    },
    locked: {
      title: 'That’s your three for this week',
      message:
        'Three more arrive on {{date}}. The ones you’ve opened are yours to keep.',
      reread: 'Reread my capsules',
      unlock: 'Get a capsule every day',
    },
    closed: {
      title: 'A new week has begun',
      message: 'Today’s capsule is ready when you are.',
      open: 'Open today’s capsule',
    },
    offline: {
      title: 'It will keep',
      message: 'You’re offline, and a new capsule needs a connection to open.',
    },
    failed: {
      title: 'The lid is stuck',
      message:
        'We couldn’t open it just now. Trying again never uses a second capsule.',
    },
    history: {
      title: 'Past capsules',
      emptyTitle: 'Nothing on the shelf yet',
      emptyMessage: 'Every capsule you open is kept here, with its tiny task.',
    },
  },
  rainbow: {
    title: 'Rainbow',
    slots: {
      morning: {
        name: 'Morning',
        heading: 'This morning',
        description: 'One small thing to notice as the day gets going.',
      },
      midday: {
        name: 'Midday',
        heading: 'Around midday',
        description: 'A return to today’s theme, in the thick of things.',
      },
      evening: {
        name: 'Evening',
        heading: 'This evening',
        description: 'A look back over the day, and a question to end on.',
      },
    },
    hours: '{{slot}} · {{startTime}}–{{endTime}}',
    datedSlot: '{{slot}} · {{date}}',
    tileUntil: '{{slot}} · until\u00A0{{endTime}}',
    tileLocked: '{{slot}} · locked',
    lockedTab: '{{slot}}, locked',
    open: 'Open {{slot}}',
    freeSlotNotice:
      'This uses your free part for {{weekday}}. The other two lock.',
    freePart: 'This is your free part for today.',
    offline: 'You’re offline, and a new part needs a connection to open.',
    failed: 'We couldn’t open it just now. Please try again.',
    locked: {
      title: '{{slot}} is locked',
      notice: 'Today’s free part is used. Choose any one tomorrow.',
      unlock: 'Get all three every day',
    },
  },
  reminders: {
    group: 'Routine',
    label: 'Daily reminder',
    description: 'One nudge a day, with nothing private in it',
    time: 'Reminder time',
    timeDescription: 'Every day at {{time}}',
    denied: {
      label: 'Notifications are off',
      description: 'Open your phone’s settings and allow them for Octavo',
    },
    undetermined: {
      label: 'Allow notifications',
      description: 'This phone can’t show your reminder yet',
    },
    failed: 'We couldn’t set your reminder on this phone.',
  },
} as const;
