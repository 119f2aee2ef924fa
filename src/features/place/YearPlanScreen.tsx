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
import type { Place } from '@/domain/place';
import { buildYearPlan, listNewMoonPeriods } from '@/domain/planning/yearPlan';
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

  const newMoonPeriods = useMemo(
    () => listNewMoonPeriods(place, tonightDate, getSkyCatalog()),
    [place, tonightDate],
  );
  const { periods, coreStatus } = buildYearPlan(place, newMoonPeriods, (date) =>
    scorer.getScore(place, date),
  );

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
      <Notice icon="information-circle-outline" message={t(`place.year.coreStatus.${coreStatus}`)} />
      {periods.map((period) => (
        <PeriodCard
          key={period.newMoonDate}
          period={period}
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
