import type { KnipConfig } from 'knip';

const config: KnipConfig = {
  ignoreExportsUsedInFile: { interface: true, type: true },
  ignoreIssues: { '**/*.generated.ts': ['exports', 'types'] },
  ignoreBinaries: ['poetry'],
  workspaces: {
    '.': {
      entry: [
        'plugins/with*.ts',
        // Bundled for the headset by plugins/devices/domeBundle.ts.
        'src/features/headset/domeScript.ts',
        'test/benchmarks/*.ts',
        'test/benchmarks/support/runInChild.ts',
        'test/scenes/*.ts',
        'test/native/{*.test.ts,jest.config.js}',
      ],
      project: ['*.{js,ts}', '{plugins,scripts,src,test}/**/*.{js,ts,tsx}'],
    },
    'targets/syntax-check': {},
    dev: {
      entry: ['**/*.test.{ts,tsx}'],
    },
  },
};

export default config;
