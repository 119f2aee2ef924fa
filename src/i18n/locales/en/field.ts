export const field = {
  exit: 'Leave Field mode',
  whereToLook: 'Where to look',
  addNote: 'Add a note',
  // The line above the running digits.
  countdown: {
    darknessStart: 'True darkness in',
    darknessEnd: 'True darkness left',
    sunrise: 'Sunrise in',
  },
  // The line below the running digits.
  countdownTime: {
    darknessStart: 'at {{time}}',
    darknessEnd: 'until {{time}}',
    sunrise: 'at {{time}}',
  },
  countdownSpoken: {
    darknessStart: 'True darkness in {{duration}}, at {{time}}',
    darknessEnd: '{{duration}} of true darkness left, until {{time}}',
    sunrise: 'Sunrise in {{duration}}, at {{time}}',
  },
  darknessBegun: 'True darkness has begun.',
  darknessEnded: 'True darkness ended at {{time}}.',
  continuousDarkness: 'Dark around the clock',
  darkestAt: 'Darkest at about {{time}}',
  event: {
    // The core climbs above, or sinks below, 10°.
    coreUp: 'Milky Way core comes up',
    coreDown: 'Milky Way core gets low',
  },
  brightness: {
    title: 'Screen brightness',
    explanation:
      'Field mode lowers the screen to this level and keeps it on. Your own level returns when you leave.',
    adaptive: 'With adaptive brightness on, your phone dims itself until you choose a level here.',
    failed: 'The screen couldn’t be dimmed or kept on. Use your phone’s display settings instead.',
  },
} as const;
