import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

/** Describes the dev entry to Expo Go and the browser. Native projects come from the root app.config.ts. */
const config: ExpoConfig = {
  name: 'Duskline',
  slug: 'duskline',
  scheme: 'duskline',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: '#000000',
  web: { output: 'single', favicon: path.join(__dirname, '../assets/images/icon.png') },
};

export default config;
