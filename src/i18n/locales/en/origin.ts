export const origin = {
  welcome: {
    title: 'Find your darkest sky',
    message:
      'With your location, Duskline finds the darkest places within reach and scores each night for the next two weeks.',
    privacy: 'Your position stays on this phone. Forecasts are requested by area.',
    offline: 'The Moon, darkness and sky glow work without a signal.',
    noAccount: 'No account, no ads, no tracking.',
    chooseTown: 'Choose a town instead',
  },
  title: 'Start from',
  useLocation: 'Use my location',
  locating: 'Finding you…',
  denied: 'Location is off for Duskline. Search for a town to start from instead.',
  unavailable: 'Your position couldn’t be found. Check that location is switched on, or search for a town.',
  hint: 'Tonight shows the darkest places within this straight-line distance.',
} as const;
