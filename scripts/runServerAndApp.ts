import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import concurrently from 'concurrently';

const DEFAULT_API_PORT = '8000';
const INSTALL_COMMAND = 'poetry -C server install';

interface Commands {
  /** Shell command that starts the server from server/. `--host` and `--port` are appended. */
  server: string;
  /** Shell command that starts Metro. The script's own arguments are appended. */
  app: string;
}

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Loads .env, which does not override the environment, and returns the validated server port. */
export function loadSettings(): { apiPort: string } {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT;
  if (!/^[1-9]\d*$/.test(apiPort) || Number(apiPort) > 65535) {
    exitWithError(`EXPO_PUBLIC_API_PORT must be an integer from 1 to 65535, received "${apiPort}".`);
  }
  return { apiPort };
}

function requireServerPackages(): void {
  const result = spawnSync('poetry', ['-C', 'server', 'run', 'python', '-c', 'import duskline, fastapi']);
  if (result.error) {
    exitWithError(`Poetry is not on PATH. Install Poetry 2, then run:\n\n  ${INSTALL_COMMAND}\n`);
  }
  if (result.status !== 0) {
    exitWithError(`The server's packages are not installed. Run:\n\n  ${INSTALL_COMMAND}\n`);
  }
}

/** Runs both processes until the app exits. The app outlives a failed server, as it does on a phone. */
export function runServerAndApp(commands: Commands, apiPort: string): void {
  requireServerPackages();

  const {
    commands: [server, app],
    result,
  } = concurrently(
    [
      {
        name: 'server',
        // A phone connects over the LAN, so the server listens on every interface.
        command: `${commands.server} --host 0.0.0.0 --port ${apiPort}`,
        cwd: 'server',
        env: { PYTHONUNBUFFERED: '1' },
      },
      // Expo needs the terminal itself for its QR code and key commands.
      { name: 'app', command: `${commands.app} {@}`, raw: true },
    ],
    { additionalArguments: process.argv.slice(2), prefix: 'name', successCondition: 'command-app' },
  );

  server?.close.subscribe(({ exitCode, killed }) => {
    if (!killed && exitCode !== 0) {
      console.error(
        `\nThe server stopped. Check that PostgreSQL is running at DATABASE_URL and that port ${apiPort} ` +
          '(EXPO_PUBLIC_API_PORT) is free.\nThe app still opens, and scores nights on usual clouds.\n',
      );
    }
  });
  // Expo reads Ctrl-C as a key press, so the server receives no SIGINT from the terminal.
  app?.close.subscribe(() => server?.kill('SIGTERM'));

  result.catch(() => {
    process.exitCode = 1;
  });
}
