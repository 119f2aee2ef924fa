import { computeGuidance } from './guidance';

const createPosition = (azimuthDegrees: number, altitudeDegrees: number) => ({
  azimuthDegrees,
  altitudeDegrees,
});

test.each([
  ['right across north', [350, 20], [32, 25], { instruction: 'right', degrees: 40 }],
  ['left', [180, 20], [166, 20], { instruction: 'left', degrees: 15 }],
  ['down', [180, 60], [185, 20], { instruction: 'down', degrees: 40 }],
  ['up, without a turn, to a target at the zenith', [0, 30], [180, 89], { instruction: 'up', degrees: 60 }],
] as const)('guides %s', (_name, [viewAzimuth, viewAltitude], [azimuth, altitude], expected) => {
  expect(
    computeGuidance(createPosition(viewAzimuth, viewAltitude), createPosition(azimuth, altitude), null),
  ).toEqual(expected);
});

test('7° from the target counts as arrived only after an arrival', () => {
  const [view, target] = [createPosition(180, 20), createPosition(180, 27)];

  expect(computeGuidance(view, target, null).instruction).toBe('up');
  expect(computeGuidance(view, target, { instruction: 'arrived' }).instruction).toBe('arrived');
});
