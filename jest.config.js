const expoPreset = require('jest-expo/jest-preset');

/** Directories whose tests need no React Native runtime and run once, under Node. */
const NODE_DIRECTORIES = ['src/domain', 'src/data', 'dev/inspect', 'scripts', 'plugins', 'test/benchmarks'];

/** Dependencies that ship only untranspiled or ES module code, in addition to the preset's list. */
const TRANSPILED_PACKAGES = ['@shopify/flash-list', 'supercluster', 'kdbush', 'react-error-boundary'];

const [presetIgnorePattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

const sharedOptions = {
  roots: ['<rootDir>'],
  modulePathIgnorePatterns: ['<rootDir>/(build|server|pipeline|ios|android)/'],
  // jest-expo derives these from the `paths` of tsconfig.json.
  moduleNameMapper: expoPreset.moduleNameMapper,
  transformIgnorePatterns: [
    presetIgnorePattern.replace('(?!(', `(?!(${TRANSPILED_PACKAGES.join('|')}|`),
    ...otherIgnorePatterns,
  ],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev,test}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [...NODE_DIRECTORIES, 'test/native'].map((path) => `<rootDir>/${path}/`),
    setupFiles: ['<rootDir>/test/support/hermesIntl.ts', 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
  };
}

module.exports = {
  // The first render of a suite transpiles React Native's lazily required modules.
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: NODE_DIRECTORIES.map((path) => `<rootDir>/${path}/**/*.test.ts`),
      setupFiles: ['<rootDir>/test/support/hermesIntl.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
