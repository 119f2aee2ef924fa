const TEST_FILE = String.raw`\.test\.tsx?$`;

/** The directories of src/ that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  data: ['domain'],
  services: ['domain', 'data'],
  i18n: ['domain'],
  theme: ['domain'],
  state: ['domain', 'data', 'services', 'i18n', 'theme'],
  components: ['domain', 'state', 'i18n', 'theme'],
};

const layerRules = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  name: `${layer}-layer`,
  comment: `src/${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
  severity: 'error',
  from: { path: `^src/${layer}/`, pathNot: TEST_FILE },
  to: {
    path: '^src/',
    pathNot: `^src/(${[layer, ...allowedLayers].join('|')})/`,
    // Type imports are erased, so they may name a neighbouring layer's types.
    ...(layer === 'domain' ? {} : { dependencyTypesNot: ['type-only'] }),
  },
}));

module.exports = {
  forbidden: [
    ...layerRules,
    {
      name: 'no-cross-feature-import',
      comment: 'Move code that two features share to src/components or src/state.',
      severity: 'error',
      from: { path: '^src/features/([^/]+)/', pathNot: TEST_FILE },
      to: { path: '^src/features/', pathNot: '^src/features/$1/' },
    },
    {
      name: 'no-feature-import-from-lower-layer',
      severity: 'error',
      from: { path: `^src/(${Object.keys(ALLOWED_IMPORTS).join('|')})/`, pathNot: TEST_FILE },
      to: { path: '^src/features/' },
    },
    {
      name: 'pure-domain',
      comment: 'src/domain imports no React, React Native or Expo package.',
      severity: 'error',
      from: { path: '^src/domain/' },
      to: { path: 'node_modules/@?(react|expo|zustand)' },
    },
    {
      name: 'no-node-builtin-in-app',
      severity: 'error',
      from: { path: '^src/', pathNot: TEST_FILE },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'no-development-code-in-production',
      severity: 'error',
      from: { pathNot: ['^(dev|test)/', TEST_FILE] },
      to: { path: ['^(dev|test)/', TEST_FILE] },
    },
    {
      name: 'no-circular',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: String.raw`^dev/(node_modules|dist|\.expo)/` },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default', 'types'],
    },
  },
};
