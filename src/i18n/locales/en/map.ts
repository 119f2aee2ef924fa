export const map = {
  previousNight: 'Previous night',
  nextNight: 'Next night',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  locate: 'Show my location',
  myLocation: 'Your location',
  origin: 'Starting point: {{place}}',
  locationDenied: 'Location is off for Duskline.',
  locationUnavailable: 'Your position couldn’t be found. Check that location is switched on.',
  // Spoken for a marker that stands for several places. {{score}} is like "93 out of 100, Excellent".
  cluster_one: '{{count}} place. Best: {{name}}, {{score}}',
  cluster_other: '{{count}} places. Best: {{name}}, {{score}}',
  // Short notes over the map. The "basic map" is the one built into the app, without roads.
  note: {
    unavailable: 'Basic map, without roads',
    offline: 'Offline · basic map',
    loading: 'Loading the detailed map…',
    timedOut: 'The detailed map didn’t load · basic map',
    wideView: 'Zoom in to load forecasts',
  },
  legend: {
    // The two ends of the sky glow colour scale.
    dark: 'Dark',
    bright: 'Bright · estimate',
    open: 'About this map',
  },
  about: {
    scores: 'Markers',
    scoresText:
      'Each marker shows a place’s score for the chosen night. A marker with a small count stands for several places and shows the best of them.',
    forecastText: 'Where no forecast has been loaded, scores use usual clouds.',
    scoreRange: '{{min}}–{{max}}',
    glow: 'Sky glow',
    glowText: 'Estimated from satellite night lights. Land without colour has a nearly natural sky.',
    spots: 'Your own spots',
    spotsText: 'Touch and hold anywhere on the map to see its score and save it.',
    credit: 'Outlines: Natural Earth · Towns: GeoNames',
  },
  list: {
    open: 'List the places in view',
    title: 'Places in view',
    count_one: '{{count}} place · {{night}}',
    count_other: '{{count}} places, best first · {{night}}',
    showMore: 'Show more places',
    emptyTitle: 'No places in view',
    empty: 'Zoom out, or search to move the map to a park or town.',
  },
  spot: {
    // A point that the user touched and held, not yet saved.
    name: 'This spot',
    // {{offset}} is like "42 km NW".
    fromTown: '{{offset}} of {{town}}',
    save: 'Save spot here',
  },
} as const;
