import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { CapLine } from '@/components/score/CapLine';
import { ForecastNotice } from '@/components/score/ForecastNotice';
import { PlanningFooter } from '@/components/score/PlanningFooter';
import { BrandBar } from '@/components/screen/BrandBar';
import { Screen } from '@/components/screen/Screen';
import { TripCards } from '@/components/trip/TripCards';
import type { Place } from '@/domain/place';
import { UPCOMING_NIGHT_COUNT } from '@/domain/planningHorizon';
import { listNightDates } from '@/domain/time/nightDate';
import { joinFacts } from '@/i18n/joinText';
import { describeOffset, describePlaceKind } from '@/i18n/placeText';
import { describeForecastStatus, describeNight, describeNightHeading } from '@/i18n/scoreText';
import { useForecastLoader, useForecastState } from '@/state/feeds/useFeeds';
import { useLocalizer, useRuntime } from '@/state/RuntimeContext';
import { useScorer, useTonightDate } from '@/state/useScores';

import { CandidateList } from './CandidateList';
import { DarkestPlaceCard } from './DarkestPlaceCard';
import { DarkLandCard } from './DarkLandCard';
import { NightDial } from './NightDial';
import { NightHeadings } from './NightHeadings';
import { NightStrip } from './NightStrip';
import { OriginButton } from './OriginButton';
import { rankCandidates, selectWeekendNights } from './ranking';
import { useDarkestByNight } from './useDarkestByNight';
import type { Reach } from './useReach';

/** When no place in reach scores this much, Tonight points to dark land and to the next good night. */
const GOOD_TOTAL = 60;

/** Gives the age of a fresh forecast. `ForecastNotice` covers the other states. */
function TonightFooter({ place }: { place: Place }): ReactElement {
  const localizer = useLocalizer();
  const { status, failure } = useForecastState(place);
  const isFresh = status.state === 'fresh' && !failure;
  return <PlanningFooter notes={isFresh ? [describeForecastStatus(localizer, status)] : []} />;
}

export function TonightPlan({
  origin,
  reach: { candidates, isOriginOnly },
}: {
  origin: Place;
  reach: Reach;
}): ReactElement | null {
  const runtime = useRuntime();
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const scorer = useScorer();
  const tonightDate = useTonightDate(origin);
  const nightDates = useMemo(() => listNightDates(tonightDate, UPCOMING_NIGHT_COUNT), [tonightDate]);
  const headings = useMemo(
    () => nightDates.map((date) => describeNightHeading(localizer, date, tonightDate)),
    [localizer, nightDates, tonightDate],
  );

  // The selection is a date, so it stays on the same night when tonight rolls over.
  const [selectedDate, setSelectedDate] = useState(tonightDate);
  const index = Math.max(0, nightDates.indexOf(selectedDate));
  const nightDate = nightDates[index] ?? tonightDate;
  const [darkest, ...others] = useMemo(
    () => rankCandidates(scorer, candidates, nightDate),
    [scorer, candidates, nightDate],
  );
  const darkestByNight = useDarkestByNight(candidates, nightDates);
  const refreshForecasts = useForecastLoader(candidates.map((candidate) => candidate.place));
  if (!darkest) return null;

  function selectNight(nextIndex: number): void {
    if (nextIndex === index) return;
    runtime.services.haptics.playStep();
    setSelectedDate(nightDates[nextIndex] ?? tonightDate);
  }

  function refreshAll(): Promise<unknown> {
    runtime.feeds.alerts.invalidate();
    void Promise.allSettled([runtime.origin.refreshDevicePosition()]);
    return refreshForecasts();
  }

  const { place, score } = darkest;
  const isGoodNight = score.total >= GOOD_TOTAL;
  const nextGoodNight = isGoodNight
    ? undefined
    : nightDates.slice(index + 1).find((date) => (darkestByNight.get(date)?.score.total ?? 0) >= GOOD_TOTAL);

  return (
    <Screen header={<BrandBar />} onRefresh={refreshAll}>
      <View>
        <OriginButton origin={origin} />
        <NightHeadings headings={headings} index={index} onChange={selectNight} />
        <NightDial
          darkest={darkest}
          nightDates={nightDates}
          index={index}
          onChange={selectNight}
          onOpen={() => navigation.navigate('Night', { placeId: place.id, nightDate })}
        />
        <CapLine place={place} score={score} isCentered />
        <NightStrip
          nightDates={nightDates}
          darkestByNight={darkestByNight}
          index={index}
          onChange={selectNight}
        />
      </View>
      <DarkestPlaceCard
        origin={origin}
        darkest={darkest}
        isOriginOnly={isOriginOnly}
        nextGoodNight={nextGoodNight}
        onPress={() => navigation.navigate('Place', { placeId: place.id, nightDate })}
      />
      <TripCards />
      <ForecastNotice place={place} onRetry={refreshForecasts} />
      {(!isGoodNight || isOriginOnly) && <DarkLandCard origin={origin} nightDate={nightDate} />}
      <CandidateList
        title={t('tonight.alsoInReach')}
        candidates={others}
        describeCandidate={(candidate) =>
          joinFacts(
            describeOffset(localizer, origin, candidate.place),
            describePlaceKind(localizer, candidate.place),
          )
        }
      />
      <CandidateList
        title={t('tonight.thisWeekend')}
        candidates={selectWeekendNights(nightDates).flatMap((date) => darkestByNight.get(date) ?? [])}
        describeCandidate={(candidate) =>
          joinFacts(
            describeNight(localizer, candidate.score.nightDate, tonightDate),
            !isOriginOnly && describeOffset(localizer, origin, candidate.place),
          )
        }
      />
      <TonightFooter place={place} />
    </Screen>
  );
}
