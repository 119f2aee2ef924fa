type Environment = Record<string, string | undefined>;

interface BuildSettings {
  apiUrl: string | undefined;
  appleTeamId: string | undefined;
  googleMapsKeys: { ios: string | undefined; android: string | undefined };
}

function isProductionBuild(environment: Environment): boolean {
  // EAS evaluates the config before bundling sets NODE_ENV, which lets a cloud build fail early.
  const profile = environment.EAS_BUILD_PROFILE;
  return profile ? profile !== 'development' : environment.NODE_ENV === 'production';
}

function readVariable(environment: Environment, name: string): string | undefined {
  return environment[name]?.trim() || undefined;
}

/** Reads the settings of app.config.ts. Throws if a production build has no HTTPS API address. */
export function readBuildSettings(environment: Environment): BuildSettings {
  const apiUrl = readVariable(environment, 'EXPO_PUBLIC_API_URL');
  if (isProductionBuild(environment) && URL.parse(apiUrl ?? '')?.protocol !== 'https:') {
    const received = apiUrl ? `"${apiUrl}"` : 'no value';
    throw new Error(
      `A production build needs EXPO_PUBLIC_API_URL to be an https:// URL, received ${received}.`,
    );
  }
  return {
    apiUrl,
    appleTeamId: readVariable(environment, 'APPLE_TEAM_ID'),
    googleMapsKeys: {
      ios: readVariable(environment, 'GOOGLE_MAPS_IOS_API_KEY'),
      android: readVariable(environment, 'GOOGLE_MAPS_ANDROID_API_KEY'),
    },
  };
}
