import { type AudioGraphPoint, POINT_DURATION_MS, SAMPLE_RATE_HZ, synthesizeAudioGraph } from './audioGraph';

const synthesizePoint = (point: Partial<AudioGraphPoint>) =>
  synthesizeAudioGraph([{ total: 50, isWeekStart: false, isBest: false, ...point }]);

function measurePitchHz(samples: Int16Array) {
  const crossings = [...samples.keys()].filter((index) => samples[index - 1]! < 0 && samples[index]! > 0);
  const periods = crossings.slice(1).map((index, previous) => index - crossings[previous]!);
  return (SAMPLE_RATE_HZ * periods.length) / periods.reduce((sum, period) => sum + period);
}

/** Sounds are separated by at least 10 samples of silence. */
const countSounds = (samples: Int16Array) =>
  samples.filter(
    (sample, index) => sample !== 0 && !samples.subarray(Math.max(0, index - 10), index).some(Boolean),
  ).length;

test.each([
  [0, 220],
  [50, 440],
  [100, 880],
])('a total of %d sounds at %d Hz', (total, pitchHz) => {
  expect(measurePitchHz(synthesizePoint({ total })) / pitchHz).toBeCloseTo(1, 1);
});

test.each([
  [{}, 1],
  [{ isWeekStart: true }, 2],
  [{ isBest: true }, 3],
])('a point with %j has %d separate sounds', (point, soundCount) => {
  expect(countSounds(synthesizePoint(point))).toBe(soundCount);
});

test('marks do not change the duration of a point', () => {
  const samples = synthesizePoint({ isWeekStart: true, isBest: true });

  expect((1000 * samples.length) / SAMPLE_RATE_HZ).toBeCloseTo(POINT_DURATION_MS, 0);
});
