import Constants from 'expo-constants';

const DEFAULT_API_PORT = '8000';

/** Returns the dev server's address. It runs on the computer that serves this bundle. */
export function getDevApiUrl(): string {
  const metroHost = Constants.expoConfig?.hostUri;
  const hostname = metroHost ? new URL(`http://${metroHost}`).hostname : window.location.hostname;
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}
