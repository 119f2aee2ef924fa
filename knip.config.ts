import type { KnipConfig } from 'knip';

const config: KnipConfig = {
  ignoreExportsUsedInFile: { interface: true, type: true },
  ignoreBinaries: ['poetry'],
  workspaces: {
    '.': {
      entry: [
        'plugins/with*.ts',
        'test/benchmarks/*.ts',
        'test/benchmarks/support/runInChild.ts',
        'test/native/{*.test.ts,jest.config.js}',
      ],
      project: ['*.{js,ts}', '{plugins,scripts,src,test}/**/*.{js,ts,tsx}'],
      ignoreIssues: { '**/*.generated.ts': ['exports', 'types'] },
    },
    dev: {
      entry: ['**/*.test.{ts,tsx}'],
    },
  },
};

export default config;
