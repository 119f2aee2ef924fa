export const tonight = {
  dialLabel: 'Night',
  dialHint: 'Swipe up or down to step through the next two weeks',
  changeOrigin: 'From {{place}}, within {{radius}}. Change',
  darkestWithin: 'Darkest within {{radius}}',
  nothingWithin: 'No parks within {{radius}}',
  nextGoodNight: 'Next good night: {{date}}',
  alsoInReach: 'Also in reach',
  showMore: 'Show more places',
  thisWeekend: 'This weekend',
  darkLand: {
    offset: '{{distance}} {{direction}}',
    title: 'Nearest dark land',
    here: 'You’re on dark land',
    note: 'Satellite estimate. Access not checked.',
    limitedBy: 'The sky here is already dark. {{limit}}.',
    unlimited: 'The sky here is already dark, and scores {{total}} for this night.',
  },
} as const;
