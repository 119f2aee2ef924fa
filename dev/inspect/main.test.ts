import { spawnSync } from 'node:child_process';
import path from 'node:path';

const REQUEST = { lat: 44.4287, lon: -110.5885, timeZone: 'America/Denver', nightDate: '2027-01-08' };

function runInspect(command: string, request: object, deviceTimeZone = 'UTC') {
  return spawnSync(process.execPath, ['--import', 'tsx', path.join(__dirname, 'main.ts'), command], {
    input: JSON.stringify(request),
    env: { ...process.env, TZ: deviceTimeZone },
    encoding: 'utf8',
  });
}

test.each(['Europe/Berlin', 'Pacific/Kiritimati'])(
  'dusk at Yellowstone is 01:44 UTC on a device in %s',
  (deviceTimeZone) => {
    expect(JSON.parse(runInspect('night', REQUEST, deviceTimeZone).stdout).darkStart).toMatch(
      /^2027-01-09T01:4[34]/,
    );
  },
);

test('an unknown time zone exits with status 1 and names the field', () => {
  expect(runInspect('night', { ...REQUEST, timeZone: 'America/Yellowstone' })).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('timeZone'),
  });
});
