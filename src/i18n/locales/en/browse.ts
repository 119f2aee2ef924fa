export const browse = {
  title: 'Browse',
  // Above the title. {{places}} is a formatted number in the thousands.
  overline: '{{places}} parks and dark-sky places',
  search: 'Search parks, towns, countries',
  countries: 'Countries',
  nearYou: 'Near you',
  allCountries: 'All countries',
  placeCount_one: '{{count}} place',
  placeCount_other: '{{count}} places',
  parkCount_one: '{{count}} park or dark-sky place',
  parkCount_other: '{{count}} parks and dark-sky places',
  certifiedCount_one: '{{count}} certified dark-sky place',
  certifiedCount_other: '{{count}} certified dark-sky places',
  townsOnly: 'Towns only',
  sortBy: 'Sort by',
  sort: { tonight: 'Tonight', week: 'This week', nearest: 'Nearest' },
  // Filter: only places with a dark-sky certification.
  certified: 'Certified',
  // A button, shown when new scores have put the list out of order.
  sortAgain: 'Scores changed · Sort again',
  noOrigin: {
    title: 'Nearest to where?',
    message: 'Use your location or choose a town, and the list is sorted by distance from there.',
    action: 'Choose a starting point',
  },
  noCertified: {
    title: 'No certified places',
    message:
      'Duskline lists no certified dark-sky place in this country. Its other parks can be just as dark.',
    action: 'Show all places',
  },
  noParks: {
    title: 'No parks listed here',
    message: 'Search for a town to see its nights, or touch and hold the map to score any spot.',
    action: 'Open the map',
  },
} as const;
