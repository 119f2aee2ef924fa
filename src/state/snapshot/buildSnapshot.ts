import { getRolloverMs, getTonightDate } from '@/domain/astronomy/tonight';
import type { Place } from '@/domain/place';
import { UPCOMING_NIGHT_COUNT } from '@/domain/planningHorizon';
import { iterateBestNights, type PlaceScores } from '@/domain/snapshot/bestNights';
import { listNightVisionSteps, type NightVisionState } from '@/domain/snapshot/nightVision';
import { type Outlook, type Snapshot, SNAPSHOT_VERSION } from '@/domain/snapshot/schema';
import { buildTimeline } from '@/domain/snapshot/timeline';
import { listNightDates } from '@/domain/time/nightDate';
import type { NightDate } from '@/domain/time/types';
import type { Localizer } from '@/i18n/localizer';

import type { Scorer } from '../scorer';
import { mapInSlices } from '../timeSlicer';
import { describeOutlookNight, listAgeNotices, SAVED_TAB_URL } from './describeNight';

export interface SnapshotInput {
  nowMs: number;
  home: Place | null;
  savedPlaces: readonly Place[];
  nightVision: NightVisionState;
  scorer: Scorer;
  localizer: Localizer;
}

/** Builds the snapshot, and awaits `pause` between slices of the work. */
export async function buildSnapshot(input: SnapshotInput, pause: () => Promise<void>): Promise<Snapshot> {
  const { nowMs, home, savedPlaces, nightVision, scorer, localizer } = input;
  const { t } = localizer;
  const listUpcomingDates = (place: Place): NightDate[] =>
    listNightDates(getTonightDate(place, nowMs), UPCOMING_NIGHT_COUNT);

  // The first place fills the shared ephemeris table, which takes about a frame, so it is scored night by night.
  if (home)
    await mapInSlices(listUpcomingDates(home), (nightDate) => scorer.getScore(home, nightDate), pause);
  const nightVisionSteps = listNightVisionSteps(nightVision, home, nowMs);
  const ageNotices = listAgeNotices(localizer);

  function scorePlace(place: Place): PlaceScores<Place> {
    return { place, scores: listUpcomingDates(place).map((nightDate) => scorer.getScore(place, nightDate)) };
  }

  function listStaleNotices(place: Place): typeof ageNotices {
    const fetchedAtMs = scorer.getForecast(place)?.fetchedAtMs ?? null;
    if (fetchedAtMs === null) return [];
    return ageNotices.map(({ startMs, value }) => ({ startMs: fetchedAtMs + startMs, value }));
  }

  async function buildOutlook(places: readonly Place[], device: 'watch' | 'widget'): Promise<Outlook> {
    // Each stage starts a slice of its own, so that the end of one and the start of the next do not add up.
    await pause();
    const placeScores = await mapInSlices(places, scorePlace, pause);
    await pause();
    const nights = await mapInSlices(
      iterateBestNights(placeScores),
      (best) => ({
        description: describeOutlookNight(localizer, scorer, best),
        rolloverMs: getRolloverMs(best.score.night),
        staleNotices: listStaleNotices(best.place),
      }),
      pause,
    );
    await pause();
    const reason = places.length === 0 ? 'empty' : 'expired';
    return {
      nights: nights.map(({ description }) => description),
      timeline: buildTimeline(nights, nightVisionSteps, nowMs),
      tonightLabel: t('score.tonight'),
      fallback: {
        title: t(`devices.${device}.${reason}Title`),
        message: t(`devices.${device}.${reason}Message`),
        url: SAVED_TAB_URL,
      },
    };
  }

  return {
    version: SNAPSHOT_VERSION,
    home: await buildOutlook(home ? [home] : [], 'watch'),
    bestSaved: await buildOutlook(savedPlaces, 'widget'),
  };
}
