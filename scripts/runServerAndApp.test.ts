import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

// Shell scripts stand in for `poetry` and `expo`. `poetry -C` is the package check; `poetry run` is the server.
const RUNNING_SERVER = `
  case "$*" in -C* | *migrate) exit 0 ;; esac
  echo "server pid=$$ args=$* database=$DATABASE_URL"
  exec sleep 600`;
const FAILING_SERVER = '[ "$1" = -C ]';
const RUNNING_APP = `
  echo "app pid=$$ args=$* api=$EXPO_PUBLIC_API_URL offline=$EXPO_OFFLINE"
  read -r key`;

let projectDirectory: string;
let child: ChildProcess;
let exitCode: Promise<number>;
let output: string;

function writeExecutable(name: string, script: string) {
  writeFileSync(path.join(projectDirectory, name), `#!/bin/sh\n${script}\n`, { mode: 0o755 });
}

function runScript(name: 'dev' | 'start', { args = [] as string[], env = {} } = {}) {
  output = '';
  child = spawn(
    process.execPath,
    ['--import', require.resolve('tsx'), path.join(__dirname, `${name}.ts`), ...args],
    {
      cwd: projectDirectory,
      env: { NODE_ENV: 'test', PATH: `${projectDirectory}:/usr/bin:/bin`, ...env },
    },
  );
  child.stdout?.on('data', (chunk) => (output += chunk));
  child.stderr?.on('data', (chunk) => (output += chunk));
  exitCode = once(child, 'close').then(([code]) => code);
}

async function waitForOutput(pattern: RegExp) {
  while (!pattern.test(output) && child.exitCode === null) {
    await sleep(20);
  }
  expect(output).toMatch(pattern);
}

async function waitForProcessId(name: 'server' | 'app') {
  const pattern = new RegExp(`${name} pid=(\\d+)`);
  await waitForOutput(pattern);
  return Number(pattern.exec(output)?.[1]);
}

async function waitForProcessExit(processId: number) {
  for (;;) {
    try {
      process.kill(processId, 0);
    } catch {
      return;
    }
    await sleep(20);
  }
}

beforeEach(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'duskline-scripts-'));
  mkdirSync(path.join(projectDirectory, 'server'));
  writeExecutable('poetry', RUNNING_SERVER);
  writeExecutable('expo', RUNNING_APP);
});

afterEach(async () => {
  child.kill();
  await exitCode;
  rmSync(projectDirectory, { recursive: true });
});

describe('npm run dev', () => {
  it('starts the dev server on every interface, and the dev app offline', async () => {
    runScript('dev', { args: ['--web'] });

    await waitForOutput(/args=run python -m dev --host 0\.0\.0\.0 --port 8000/);
    await waitForOutput(/args=start dev --web api= offline=1/);
  });

  it('passes the settings of .env to the server', async () => {
    writeFileSync(
      path.join(projectDirectory, '.env'),
      'DATABASE_URL=postgresql:///other\nEXPO_PUBLIC_API_PORT=9000',
    );
    runScript('dev');

    await waitForOutput(/--port 9000 database=postgresql:\/\/\/other/);
  });

  it("prints the install command when the server's packages are missing", async () => {
    writeExecutable('poetry', 'exit 1');
    runScript('dev');

    expect(await exitCode).toBe(1);
    expect(output).toContain('poetry -C server install');
  });

  it('names Poetry when it is not installed', async () => {
    rmSync(path.join(projectDirectory, 'poetry'));
    runScript('dev', { env: { PATH: projectDirectory } });

    expect(await exitCode).toBe(1);
    expect(output).toContain('Poetry is not on PATH');
  });

  it.each(['http', '0', '70000'])('refuses the port %p', async (port) => {
    runScript('dev', { env: { EXPO_PUBLIC_API_PORT: port } });

    expect(await exitCode).toBe(1);
    expect(output).toContain(`EXPO_PUBLIC_API_PORT must be an integer from 1 to 65535, received "${port}"`);
  });

  it('names DATABASE_URL and keeps the app running when the server fails', async () => {
    writeExecutable('poetry', FAILING_SERVER);
    runScript('dev');

    await waitForOutput(/PostgreSQL is running at DATABASE_URL/);
    child.stdin?.write('\n');

    expect(await exitCode).toBe(0);
  });

  it('stops both processes on SIGINT', async () => {
    runScript('dev');
    const processIds = [await waitForProcessId('server'), await waitForProcessId('app')];

    child.kill('SIGINT');

    expect(await exitCode).toBe(0);
    await Promise.all(processIds.map(waitForProcessExit));
    expect(output).not.toContain('The server stopped');
  });

  it('stops the server when the app exits on a key press', async () => {
    runScript('dev');
    const serverProcessId = await waitForProcessId('server');

    child.stdin?.write('\n');

    expect(await exitCode).toBe(0);
    await waitForProcessExit(serverProcessId);
  });
});

describe('npm start', () => {
  it("starts the production entries and gives the app this computer's address", async () => {
    runScript('start');

    await waitForOutput(/args=run python -m duskline --host 0\.0\.0\.0 --port 8000/);
    await waitForOutput(/args=start --scheme duskline api=http:\/\/[\d.]+:8000/);
  });

  it('keeps an API address that is already set', async () => {
    runScript('start', { env: { EXPO_PUBLIC_API_URL: 'https://api.example.com' } });

    await waitForOutput(/api=https:\/\/api\.example\.com /);
  });
});
