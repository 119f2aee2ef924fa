import { blendCloudPct, getUsualCloudPct, MAX_CLOUD_PCT } from './cloudCover';
import { interpolateSamples } from './hourlySamples';
import type { BestHours, HourlyForecast, NightScore, ScorablePlace } from './types';
import { computeOverlapMs, containsTime, findLongestInterval, getMidpointMs } from '../time/interval';
import type { Interval } from '../time/types';
import { MINUTE_MS } from '../time/units';

const STEP_MS = 10 * MINUTE_MS;
const MIN_RELATIVE_QUALITY = 0.85;
const OVERCAST_CLOUD_PCT = 90;
export const BRIGHT_MOON_ILLUMINATION = 0.5;

interface Step extends Interval {
  cloudPct: number;
  quality: number;
}

/** Cloud cover at `timeMs`, with the forecast weight of `score`. Usual clouds fill a time without a valid sample. */
export function getCloudPctAt(
  score: NightScore,
  place: ScorablePlace,
  forecast: HourlyForecast | null,
  timeMs: number,
): number {
  const forecastPct =
    forecast && interpolateSamples(forecast.cloudPct, forecast.startMs, timeMs, MAX_CLOUD_PCT);
  return blendCloudPct(forecastPct, getUsualCloudPct(place, score.nightDate), score.forecastWeight);
}

/** Divides `darkness` into steps, and rates each at its midpoint. */
function rateSteps(
  darkness: Interval,
  score: NightScore,
  place: ScorablePlace,
  forecast: HourlyForecast | null,
): Step[] {
  const { moonUpIntervals, moonIllumination } = score.night;
  const steps: Step[] = [];
  for (let startMs = darkness.startMs; startMs < darkness.endMs; startMs += STEP_MS) {
    const endMs = Math.min(startMs + STEP_MS, darkness.endMs);
    const timeMs = getMidpointMs({ startMs, endMs });
    const cloudPct = getCloudPctAt(score, place, forecast, timeMs);
    const moonlight = moonUpIntervals.some((interval) => containsTime(interval, timeMs))
      ? moonIllumination
      : 0;
    steps.push({ startMs, endMs, cloudPct, quality: (1 - cloudPct / 100) * (1 - moonlight) });
  }
  return steps;
}

function mergeAdjacentSteps(steps: readonly Step[]): Interval[] {
  const runs: Interval[] = [];
  for (const { startMs, endMs } of steps) {
    const lastRun = runs[runs.length - 1];
    if (lastRun?.endMs === startMs) lastRun.endMs = endMs;
    else runs.push({ startMs, endMs });
  }
  return runs;
}

/**
 * The longest run of darkness within 85% of the night's best quality, the earliest on a tie.
 * Null without true darkness, or when cloud stays at 90% or more.
 */
export function findBestHours(
  score: NightScore,
  place: ScorablePlace,
  forecast: HourlyForecast | null,
): BestHours | null {
  const { darkness, moonUpIntervals, moonIllumination } = score.night;
  if (!darkness) return null;
  const steps = rateSteps(darkness, score, place, forecast);
  if (steps.every((step) => step.cloudPct >= OVERCAST_CLOUD_PCT)) return null;

  const minQuality = MIN_RELATIVE_QUALITY * Math.max(...steps.map((step) => step.quality));
  const run = findLongestInterval(mergeAdjacentSteps(steps.filter((step) => step.quality >= minQuality)))!;
  // A run that ends at moonrise or starts at moonset can include up to half a step of moonlight.
  const ratedRun = { startMs: run.startMs + STEP_MS / 2, endMs: run.endMs - STEP_MS / 2 };
  const isMoonUp =
    computeOverlapMs(moonUpIntervals, ratedRun) > 0 ||
    moonUpIntervals.some((interval) => containsTime(interval, getMidpointMs(run)));
  return { ...run, isMoonlit: isMoonUp && moonIllumination > BRIGHT_MOON_ILLUMINATION };
}
