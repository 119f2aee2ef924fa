/** Runs the app's domain and data code under Node: `npm run -s inspect -- COMMAND`, with JSON lines in and out. */
import { createInterface } from 'node:readline';

import type { Command } from './command';
import { inspectNight } from './commands/night';
import { inspectPlaces } from './commands/places';
import { inspectScore } from './commands/score';
import { inspectSite } from './commands/site';
import { inspectSky } from './commands/sky';

const COMMANDS = new Map<string, Command>([
  ['night', inspectNight],
  ['score', inspectScore],
  ['sky', inspectSky],
  ['site', inspectSite],
  ['places', inspectPlaces],
]);

async function runCommand(name: string): Promise<void> {
  const command = COMMANDS.get(name);
  if (!command) throw new Error(`COMMAND must be one of ${[...COMMANDS.keys()].join(', ')}, got "${name}"`);
  for await (const response of command(() => createInterface({ input: process.stdin }))) {
    console.log(JSON.stringify(response));
  }
}

runCommand(process.argv[2] ?? '').catch((error: Error) => {
  console.error(`inspect: ${error.message}`);
  process.exitCode = 1;
  process.stdin.destroy();
});
