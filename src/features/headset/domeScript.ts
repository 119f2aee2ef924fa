// Bundled at prebuild and run by the headset app in JavaScriptCore, which has no React Native, timers or console.
import { getConstellationSegments, getMilkyWayBlobs, getStarField } from '@/data/sky/chartLayers';
import { getSkyCatalog } from '@/data/sky/skyCatalog';
import { computeNight } from '@/domain/astronomy/night';
import { clamp } from '@/domain/clamp';
import { getPlaceName, type Place } from '@/domain/place';
import { convertVectorToHorizontal, type HorizontalPosition } from '@/domain/sky/coordinates';
import { getScrubWindow, TIME_STEP_MS } from '@/domain/skyChart/chartTime';
import { convertHorizontalToVector } from '@/domain/skyChart/orientation';
import { buildScene, type ChartScene } from '@/domain/skyChart/scene';
import { getDurationMs, getMidpointMs } from '@/domain/time/interval';
import { getLocalDate } from '@/domain/time/timeZone';
import { joinFacts } from '@/i18n/joinText';
import { createLocalizer, type Localizer } from '@/i18n/localizer';
import { DEFAULT_PALETTE } from '@/theme/palettes';

import { parseColor } from './color';
import { listDomeLayers, listPlanetsInSight } from './domeLayers';
import { convertToPosition } from './geometry';
import type { DomeLabel, DomePark, DomeRequest, DomeScene } from './schema';

export type HeadsetPark = Pick<Place, 'id' | 'name' | 'localNames' | 'lat' | 'lon' | 'timeZone' | 'glowMag'>;

/** Each function takes and returns JSON text. */
interface DomeScript {
  listParks(languageTagsJson: string): string;
  buildScene(requestJson: string): string;
}

const LABEL_DISTANCE_M = 100;
const LABEL_FONT_SIZE_M = 1.8;
/** How far a label stands from its object or the horizon. */
const LABEL_OFFSET_DEGREES = 2;
const CARDINAL_AZIMUTHS = [0, 90, 180, 270];

function createHeadsetLocalizer(languageTags: string[]): Localizer {
  const unusedPreferences = {
    usesMiles: false,
    usesFahrenheit: false,
    firstWeekday: 0,
    timeZone: 'UTC',
    fontScale: 1,
  };
  return createLocalizer(
    { language: 'system', units: 'system' },
    { ...unusedPreferences, languageTags, uses24HourClock: null },
  );
}

function createLabel(text: string, hexColor: string, position: HorizontalPosition): DomeLabel {
  const direction = convertHorizontalToVector(position);
  return {
    text,
    position: [...convertToPosition(direction, LABEL_DISTANCE_M)],
    fontSize: LABEL_FONT_SIZE_M,
    color: parseColor(hexColor),
  };
}

function listBodies({ t }: Localizer, scene: ChartScene): (HorizontalPosition & { name: string })[] {
  const moon = scene.moon.direction[2] > 0 ? [{ ...scene.moon, name: 'moon' as const }] : [];
  return [...moon, ...listPlanetsInSight(scene)].map(({ name, direction }) => ({
    name: t(`sky.target.${name}`),
    ...convertVectorToHorizontal(direction),
  }));
}

function buildDomeScene(park: HeadsetPark, request: DomeRequest): DomeScene {
  const localizer = createHeadsetLocalizer(request.languageTags);
  const { t, formatDirection, formatNumber, formatTime } = localizer;
  const night = computeNight(park, getLocalDate(request.deviceTimeZone, request.dateMs));
  const window = getScrubWindow(night);
  const lastStepIndex = Math.max(1, getDurationMs(window) / TIME_STEP_MS);
  const initialMs = night.darkness?.startMs ?? getMidpointMs(night.scoringWindow);
  const stepIndex = clamp(
    request.stepIndex ?? Math.ceil((initialMs - window.startMs) / TIME_STEP_MS),
    0,
    lastStepIndex,
  );
  const timeMs = window.startMs + stepIndex * TIME_STEP_MS;

  const scene = buildScene({
    place: park,
    timeMs,
    layers: {
      stars: getStarField(),
      milkyWay: getMilkyWayBlobs(),
      constellationSegments: getConstellationSegments(),
    },
    catalog: getSkyCatalog(),
    townGlow: [],
  });
  const bodies = listBodies(localizer, scene);

  return {
    stepIndex,
    lastStepIndex,
    timeLabel: formatTime(timeMs, park.timeZone),
    summary: joinFacts(
      t('devices.headset.faintestStars', { magnitude: formatNumber(scene.light.limitingMag, 1) }),
      ...bodies.map(({ name }) => name),
    ),
    layers: listDomeLayers(scene),
    labels: [
      ...CARDINAL_AZIMUTHS.map((azimuthDegrees) =>
        createLabel(formatDirection(azimuthDegrees, 'short'), DEFAULT_PALETTE.accent, {
          azimuthDegrees,
          altitudeDegrees: LABEL_OFFSET_DEGREES,
        }),
      ),
      ...bodies.map(({ name, azimuthDegrees, altitudeDegrees }) =>
        createLabel(name, DEFAULT_PALETTE.textMuted, {
          azimuthDegrees,
          // Above a low object and below a high one, so that the label crosses neither the horizon nor the zenith.
          altitudeDegrees: altitudeDegrees + (altitudeDegrees < 45 ? 1 : -1) * LABEL_OFFSET_DEGREES,
        }),
      ),
    ],
  };
}

export function createDomeScript(parks: readonly HeadsetPark[]): DomeScript {
  return {
    listParks(languageTagsJson) {
      const { language } = createHeadsetLocalizer(JSON.parse(languageTagsJson) as string[]);
      const names = parks.map((park): DomePark => ({ id: park.id, name: getPlaceName(park, language) }));
      return JSON.stringify(names.sort((first, second) => first.name.localeCompare(second.name, language)));
    },
    buildScene(requestJson) {
      const request = JSON.parse(requestJson) as DomeRequest;
      const park = parks.find(({ id }) => id === request.parkId);
      if (!park) throw new RangeError(`parkId must be the id of a US national park, got "${request.parkId}"`);
      return JSON.stringify(buildDomeScene(park, request));
    },
  };
}
