export const skyChart = {
  title: 'Where to look',
  // Read by screen readers in place of the drawing.
  chartLabel: 'Sky chart for {{place}} at {{time}}. “Find something in the sky” lists what it shows.',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  follow: 'Follow the phone',
  speak: 'Spoken directions',
  clearTarget: 'Stop looking for {{name}}',
  // `direction` is a compass point, such as "southeast", and `degrees` the height above the horizon.
  position: '{{direction}} · {{degrees}}° up',
  // `direction` is a compass point, such as "southeast".
  facing: 'Facing {{direction}}',
  // `date` is like "Friday, April 9".
  nightOf: 'Night of {{date}}',
  belowHorizon: 'Below the horizon',
  belowHorizonAllNight: 'Below the horizon all night',
  // Buttons that set the chart's time.
  showBestTime: 'Show it at {{time}}',
  now: 'Now',
  timeLabel: 'Time of night',
  correction: 'Compass corrected by {{degrees}}°. Reset',
  status: {
    following: 'Point the back of the phone at the sky. If the stars don’t line up, drag sideways.',
    manual: 'Drag to look around. Tap a name to find it.',
    unavailable: 'This phone has no motion sensors, so the chart stays still. Drag to look around.',
    daytime: 'The Sun is up and hides these stars. Never look straight at it.',
  },
  // How to move the phone towards the target. Shown and spoken; `count` is a multiple of 5.
  guidance: {
    left_one: 'Turn left {{count}} degree',
    left_other: 'Turn left {{count}} degrees',
    right_one: 'Turn right {{count}} degree',
    right_other: 'Turn right {{count}} degrees',
    up_one: 'Aim {{count}} degree higher',
    up_other: 'Aim {{count}} degrees higher',
    down_one: 'Aim {{count}} degree lower',
    down_other: 'Aim {{count}} degrees lower',
    arrived: 'Straight ahead: {{name}}',
  },
  list: {
    open: 'Find something in the sky',
    title: 'In the sky at {{time}}',
    search: 'Search the sky',
    categoryLabel: 'Kind of object',
    category: {
      // The Moon, the Milky Way's core, planets and meteor showers. Keep all four short: they share one row.
      highlights: 'Best',
      stars: 'Stars',
      constellations: 'Constellations',
      sights: 'Binoculars',
    },
    // Never shown: the search also finds these objects by the everyday names listed here.
    aliases: {
      crux: 'The Southern Cross',
      ursaMajor: 'The Plough, Big Dipper, Great Bear',
      ursaMinor: 'The Little Dipper, Little Bear',
      polaris: 'The North Star, Pole Star',
    },
    noResults: 'Nothing matches “{{query}}”. Try a planet, a bright star or a constellation.',
  },
} as const;
