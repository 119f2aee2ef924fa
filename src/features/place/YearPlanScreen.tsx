import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { Notice } from '@/components/Notice';
import { PlanningFooter } from '@/components/score/PlanningFooter';
import { BackBar } from '@/components/screen/BackBar';
import { NightVisionButton } from '@/components/screen/NightVisionButton';
import { PlaceLoader } from '@/components/screen/PlaceLoader';
import { Screen } from '@/components/screen/Screen';
import { ScreenTitle } from '@/components/screen/ScreenTitle';
import { getSkyCatalog } from '@/data/sky/skyCatalog';
import { computeCoreWindow } from '@/domain/astronomy/milkyWayCore';
import type { Place } from '@/domain/place';
import { listNewMoonPeriods } from '@/domain/planning/yearPlan';
import { findBestNight } from '@/domain/scoring/bestNight';
import { describePlaceName } from '@/i18n/placeText';
import type { RootScreenProps } from '@/navigation/routes';
import { describeUsualCloudBasis } from '@/state/dataBasis';
import { useForecastLoader } from '@/state/feeds/useFeeds';
import { useLocalizer } from '@/state/RuntimeContext';
import { useScorer, useTonightDate } from '@/state/useScores';

import { PeriodCard } from './PeriodCard';

function YearPlan({ place }: { place: Place }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const scorer = useScorer();
  const tonightDate = useTonightDate(place);
  useForecastLoader([place]);

  const periods = useMemo(
    () => listNewMoonPeriods(place, tonightDate, getSkyCatalog()),
    [place, tonightDate],
  );
  const scoredPeriods = periods.flatMap((period) => {
    const score = findBestNight(period.weekendDates.map((date) => scorer.getScore(place, date)));
    return score ? { period, score } : [];
  });
  const best = findBestNight(scoredPeriods.map(({ score }) => score));

  return (
    <Screen
      header={
        <BackBar>
          <NightVisionButton />
        </BackBar>
      }
    >
      <ScreenTitle
        overline={describePlaceName(localizer, place)}
        title={t('place.year.title')}
        subtitle={t('place.year.intro')}
      />
      {best && !computeCoreWindow(place, best.night).canReachMinAltitude && (
        <Notice icon="information-circle-outline" message={t('place.year.coreNeverHigh')} />
      )}
      {scoredPeriods.map(({ period, score }) => (
        <PeriodCard
          key={period.newMoonDate}
          place={place}
          period={period}
          score={score}
          isBest={score === best}
          onOpen={(nightDate) => navigation.navigate('Night', { placeId: place.id, nightDate })}
        />
      ))}
      <PlanningFooter notes={[describeUsualCloudBasis(localizer)]} />
    </Screen>
  );
}

export function YearPlanScreen({ route }: RootScreenProps<'YearPlan'>): ReactElement {
  return <PlaceLoader placeId={route.params.placeId}>{(place) => <YearPlan place={place} />}</PlaceLoader>;
}
