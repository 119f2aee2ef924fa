export const settings = {
  nightVision: {
    title: 'Night vision',
    off: 'Off',
    on: 'On',
    auto: 'Dusk to dawn',
    autoHint: 'Turns red at dusk and back at dawn, going by the time at {{place}}.',
    autoNeedsPlace: 'Choose a starting point on Tonight, so that Duskline knows when dusk falls.',
  },
  planning: 'Planning',
  units: { title: 'Units', system: 'Same as phone', metric: 'Metric', imperial: 'Imperial' },
  language: { title: 'Language', system: 'Same as phone' },
  home: {
    title: 'Home place',
    origin: 'Where Tonight starts',
    hint: 'Your watch and automatic night vision use the home place. Any saved place can be your home.',
  },
  feeds: {
    title: 'Data feeds',
    updated: 'Updated {{age}}',
    never: 'Not fetched yet',
    note: 'With all four off, Duskline sends its server nothing. Google sees the area you view on its map.',
    forecast: {
      title: 'Cloud forecast',
      sends: 'Sends an area, never your position',
      off: 'Off: scores use usual clouds',
    },
    smoke: { title: 'Smoke', sends: 'Sends an area, never your position', off: 'Off: smoke is unknown' },
    alerts: {
      title: 'Park alerts and info',
      sends: 'Sends a US park’s code',
      off: 'Off: closures are unknown',
    },
    aurora: { title: 'Aurora', sends: 'Asks for the whole world’s map', off: 'Off: aurora is unknown' },
  },
  yourData: 'Your data',
  about: 'About',
  backup: { title: 'Backup', subtitle: 'Move your places and journal to another phone' },
  version: 'Duskline {{version}}',
  redScreen: {
    title: 'Turn the whole phone red',
    intro:
      'Your eyes need about half an hour to adapt to the dark, and one white screen undoes it. Your phone can tint every app.',
    platform: 'Phone',
    ios: {
      name: 'iPhone',
      step1: 'Open Settings, then Accessibility, Display & Text Size, and Color Filters.',
      step2: 'Switch on Color Filters and choose Color Tint.',
      step3: 'Drag both Intensity and Hue all the way to the right.',
      step4: 'Go back to Accessibility, open Accessibility Shortcut, and choose Color Filters.',
      step5: 'From now on, triple-click the side button to turn the red on or off.',
      note: 'Reduce White Point, under Display & Text Size, dims the screen further.',
    },
    android: {
      name: 'Android',
      step1: 'Open Settings, then Display, and switch on Dark theme.',
      step2: 'In Display, open Night Light. Some phones call it Eye comfort shield or Reading mode.',
      step3: 'Switch it on and drag the intensity to its warmest.',
      step4: 'Open Accessibility and switch on Extra dim.',
      step5: 'Add Night Light and Extra dim to Quick Settings, to reach them with one swipe.',
      note: 'Most Android phones reach deep amber, not pure red. Red film over the screen does the rest.',
    },
  },
  scoreGuide: {
    title: 'How the score works',
    intro:
      'Each night gets 0 to 100 points: four parts worth up to 25 each, measured over the hours of true darkness.',
    moon: {
      title: 'Moon',
      text: 'Full marks when the Moon is new or below the horizon. The fuller it is and the longer it is up, the fewer points.',
    },
    cloud: {
      title: 'Clouds',
      text: 'Full marks for a clear sky. The forecast counts fully for four nights, then eases toward the usual clouds for the season. From the tenth night, usual clouds count alone.',
    },
    glow: {
      title: 'Sky glow',
      text: 'Full marks far from town lights, and none in a city centre. It is an estimate from satellite night lights, not a measurement.',
    },
    darkHours: {
      title: 'Hours of darkness',
      text: 'Full marks for eight hours with the Sun more than 18° below the horizon.',
    },
    cap: {
      title: 'What caps a score',
      text: 'One bad part spoils a night. When a part is below 10, the total can be at most four times that part plus 10. Heavy smoke caps it at 40. The line under the score names the cause.',
    },
    ratings: {
      title: 'Ratings',
      text: 'Excellent from 80, Good from 60, Fair from 40, and Poor below that. A night with a part below 15 is Fair at best.',
    },
    dial: {
      title: 'Reading the dial',
      text: 'The dial runs from sunset to sunrise. The solid band in the middle is true darkness, and its brightest stretch is the best hours. Hatching is moonlight, the thin arc shows when the Moon is up, and longer inner bars mean more cloud.',
    },
    dipper: {
      title: 'The Little Dipper',
      text: 'Lists show how many of its seven stars you are likely to see if it is clear. Where it is too low in the sky, they show the faintest visible magnitude instead.',
    },
    unknown: {
      title: 'What it doesn’t know',
      text: 'Hills and trees on the horizon, nearby lamps, how steady the air is, and whether you may enter at night. Closures are checked only at US national parks.',
    },
  },
  privacy: {
    title: 'Privacy',
    intro: 'Duskline has no account, no ads and no tracking.',
    device: {
      title: 'What stays on this phone',
      text: 'Your position, saved places, trips, journal and photos. Scores are worked out here too.',
    },
    server: {
      title: 'What our server gets',
      text: 'The map squares that need a forecast: about 11 km wide for saved spots and US places, and about 55 km for places elsewhere and for your own position. For alerts it gets a park’s code. It sees your internet address in order to answer, and doesn’t log it.',
    },
    map: {
      title: 'What Google gets',
      text: 'When the Map tab shows Google’s map, Google sees the area you are viewing. The feed switches don’t change that.',
    },
    backup: {
      title: 'Backups',
      text: 'On Android, Duskline is left out of the automatic cloud backup. On iPhone, your iCloud or computer backup may include its data. A backup that you export isn’t encrypted, and goes only where you send it.',
    },
  },
  sources: {
    title: 'Data sources and licences',
    bundled: 'In the app',
    live: 'Live feeds',
    software: 'Type and software',
    error: {
      glow: 'Typical error: {{value}} mag/arcsec²',
      clouds: 'Typical error: {{value}} percentage points',
    },
    dataset: {
      parks: 'Parks and dark-sky places',
      australianParks: 'Parks in Australia',
      towns: 'Towns',
      glow: 'Sky glow',
      clouds: 'Usual clouds',
      land: 'Land and countries',
      countryNames: 'Country names',
      elevation: 'Elevation',
      timeZones: 'Time zones',
      stars: 'Stars and constellations',
      skyGuide: 'Binocular sights and meteor showers',
      moon: 'The Moon’s surface',
    },
    basis: {
      publishedData: 'Published data',
      modelWritten: 'Written by an AI model, so it may hold mistakes',
      satelliteImage: 'An estimate from a satellite image',
      satelliteRadiance: 'An estimate from satellite measurements',
      climateEstimate: 'Climate estimates written by an AI model, not weather records',
      weatherRecords: 'An estimate from weather records',
    },
    weather: {
      title: 'Forecast and smoke',
      text: 'From Open-Meteo, with air quality from the Copernicus Atmosphere Monitoring Service. Duskline averages and blends the values.',
    },
    parks: {
      title: 'US park alerts and info',
      text: 'Alerts, scheduled programs and sky measurements come from the US National Park Service. Viewing spots, seasons and access notes were written by an AI model.',
    },
    aurora: { title: 'Aurora', text: 'From the OVATION model of NOAA’s Space Weather Prediction Center.' },
    credits: {
      title: 'With thanks to',
      text: 'Cinzel, Playfair Display and Inter (SIL Open Font License), Ionicons and Astronomy Engine (MIT), and the World Magnetic Model. The translations were written by an AI model.',
    },
  },
} as const;
