import { blendCloudPct, computeLeadWeight, getUsualCloudPct, MAX_CLOUD_PCT } from './cloudCover';
import { averageSamples } from './hourlySamples';
import {
  applyPartCap,
  CAP_THRESHOLD,
  computeCloudPart,
  computeDarkHoursPart,
  computeGlowPart,
  computeMoonPart,
} from './parts';
import { getRating } from './rating';
import { computeLimitingMag, countDipperStars } from './skyBrightness';
import type { HourlyForecast, NightScore, ScorablePlace, ScorePart } from './types';
import { listWeatherFlags } from './weatherFlags';
import { computeNight } from '../astronomy/night';
import type { NightDate } from '../time/types';

const { min, round } = Math;

const HEAVY_SMOKE_PM25 = 75;
export const HEAVY_SMOKE_MAX_TOTAL = 40;
/** A part that does not cap is still weak if it rounds to 14 or less. */
const WEAK_PART_LIMIT = 14.5;

/** The score of one night at one place. A switched-off feed is an empty column of `forecast`. */
export function computeNightScore(
  place: ScorablePlace,
  nightDate: NightDate,
  forecast: HourlyForecast | null,
): NightScore {
  const night = computeNight(place, nightDate);
  const window = night.scoringWindow;

  const leadWeight =
    forecast && forecast.fetchedAtMs !== null ? computeLeadWeight(place, night, forecast.fetchedAtMs) : 0;
  const forecastInRange = leadWeight > 0 ? forecast : null;
  const forecastCloudPct =
    forecastInRange &&
    averageSamples(forecastInRange.cloudPct, forecastInRange.startMs, window, MAX_CLOUD_PCT);
  const forecastWeight = forecastCloudPct === null ? 0 : leadWeight;
  const cloudPct = blendCloudPct(forecastCloudPct, getUsualCloudPct(place, nightDate), forecastWeight);
  const pm25 = forecast && averageSamples(forecast.pm25, forecast.startMs, window, Number.MAX_VALUE);
  const moonlight = night.moonIllumination * night.moonUpFraction;

  const moonPart = computeMoonPart(moonlight);
  const cloudPart = computeCloudPart(cloudPct);
  const glowPart = computeGlowPart(place.glowMag);
  const darkHoursPart = computeDarkHoursPart(night.darknessHours);
  const weakest = min(moonPart, cloudPart, glowPart, darkHoursPart);
  // The order of the comparisons breaks ties.
  const weakestName: ScorePart =
    weakest === darkHoursPart
      ? 'darkHours'
      : weakest === cloudPart
        ? 'cloud'
        : weakest === moonPart
          ? 'moon'
          : 'glow';
  const isCapped = weakest < CAP_THRESHOLD;
  const isWeak = !isCapped && weakest < WEAK_PART_LIMIT;

  const moon = round(moonPart);
  const cloud = round(cloudPart);
  const glow = round(glowPart);
  const darkHours = round(darkHoursPart);
  const partTotal = applyPartCap(moon + cloud + glow + darkHours, weakest);
  const smokeCapped = pm25 !== null && pm25 > HEAVY_SMOKE_PM25;
  const total = smokeCapped ? min(partTotal, HEAVY_SMOKE_MAX_TOTAL) : partTotal;
  const limitingMag = computeLimitingMag(place.glowMag, moonlight);

  return {
    placeId: place.id,
    nightDate,
    moon,
    cloud,
    glow,
    darkHours,
    total,
    capPart: isCapped ? weakestName : null,
    weakPart: isWeak ? weakestName : null,
    rating: getRating(total, isWeak),
    cloudSource: forecastWeight === 1 ? 'forecast' : forecastWeight === 0 ? 'usual' : 'blended',
    forecastWeight,
    cloudPct,
    pm25,
    smokeCapped,
    weatherFlags: forecastInRange ? listWeatherFlags(forecastInRange, window) : [],
    limitingMag,
    dipperStars: countDipperStars(limitingMag),
    night,
  };
}
