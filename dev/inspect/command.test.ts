import type { Command } from './command';
import { inspectNight } from './commands/night';
import { inspectScore } from './commands/score';

const NIGHT_REQUEST = { lat: 44.4287, lon: -110.5885, timeZone: 'America/Denver', nightDate: '2027-01-07' };

async function runCommand(command: Command, lines: string[]) {
  const responses = [];
  const readLines = async function* () {
    yield* lines;
  };
  for await (const response of command(readLines)) responses.push(response);
  return responses;
}

function scoreHours(utcHours: number[]) {
  const hourly = utcHours.map((hour) => ({
    time: `2027-01-08T${String(hour).padStart(2, '0')}:00`,
    cloudPct: 90,
    pm25: null,
  }));
  const request = {
    ...NIGHT_REQUEST,
    glowMag: 21.8,
    usualCloudPct: 0,
    forecast: { fetchedAt: '2027-01-07T20:00:00Z', hourly },
  };
  return runCommand(inspectScore, [JSON.stringify(request)]);
}

test('answers each request with UTC times and skips blank lines', async () => {
  expect(await runCommand(inspectNight, [JSON.stringify(NIGHT_REQUEST), ''])).toMatchObject([
    { darkStart: expect.stringMatching(/^2027-01-08T01:4\d.*Z$/) },
  ]);
});

test('names the line and the field of an invalid request', async () => {
  const lines = [NIGHT_REQUEST, { ...NIGHT_REQUEST, lat: 91 }].map((request) => JSON.stringify(request));
  await expect(runCommand(inspectNight, lines)).rejects.toThrow(/^line 2: .*lat/s);
});

describe('score', () => {
  const nightHours = Array.from({ length: 14 }, (_, index) => index + 1);

  test('reads a time without an offset as UTC', async () => {
    expect(await scoreHours(nightHours)).toMatchObject([{ total: 20, cloudSource: 'forecast' }]);
  });

  test('treats an omitted hour as unknown', async () => {
    expect(await scoreHours(nightHours.filter((hour) => hour !== 7))).toMatchObject([
      { cloudSource: 'usual' },
    ]);
  });
});
