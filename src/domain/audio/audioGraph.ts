export const SAMPLE_RATE_HZ = 11_025;
/** Every point takes the same time, so the playback position gives the point's index. */
export const POINT_DURATION_MS = 260;

const MIN_PITCH_HZ = 220;
const OCTAVE_COUNT = 2;
const MAX_TOTAL = 100;
const MAX_AMPLITUDE = 0.6 * 0x7fff;
/** A tone that starts or stops at full amplitude clicks. */
const FADE_MS = 6;

interface ToneTiming {
  offsetMs: number;
  durationMs: number;
}

const WEEK_TICK = { offsetMs: 0, durationMs: 14, pitchHz: 2_400 };
const SINGLE_TONE: ToneTiming[] = [{ offsetMs: 50, durationMs: 190 }];
const TRILL: ToneTiming[] = [50, 120, 190].map((offsetMs) => ({ offsetMs, durationMs: 48 }));

export interface AudioGraphPoint {
  total: number;
  /** Preceded by a tick. */
  isWeekStart: boolean;
  /** Played as a trill. */
  isBest: boolean;
}

/** Exponential, so that equal differences in `total` sound like equal musical intervals. */
function getPitchHz(total: number): number {
  return MIN_PITCH_HZ * 2 ** ((OCTAVE_COUNT * total) / MAX_TOTAL);
}

function countSamples(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

function writeTone(
  samples: Int16Array,
  { offsetMs, durationMs, pitchHz }: ToneTiming & { pitchHz: number },
): void {
  const offset = countSamples(offsetMs);
  const length = countSamples(durationMs);
  const fadeLength = countSamples(FADE_MS);
  const radiansPerSample = (2 * Math.PI * pitchHz) / SAMPLE_RATE_HZ;
  for (let index = 0; index < length; index++) {
    const gain = Math.min(1, index / fadeLength, (length - index) / fadeLength);
    samples[offset + index] = MAX_AMPLITUDE * gain * Math.sin(radiansPerSample * index);
  }
}

/** Mono 16-bit PCM at `SAMPLE_RATE_HZ`, with one tone per point. */
export function synthesizeAudioGraph(points: readonly AudioGraphPoint[]): Int16Array {
  const pointLength = countSamples(POINT_DURATION_MS);
  const samples = new Int16Array(points.length * pointLength);
  points.forEach(({ total, isWeekStart, isBest }, index) => {
    const pointSamples = samples.subarray(index * pointLength);
    if (isWeekStart) writeTone(pointSamples, WEEK_TICK);
    for (const timing of isBest ? TRILL : SINGLE_TONE) {
      writeTone(pointSamples, { ...timing, pitchHz: getPitchHz(total) });
    }
  });
  return samples;
}
