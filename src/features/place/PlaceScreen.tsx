import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { ForecastNotice } from '@/components/score/ForecastNotice';
import { NightStepper } from '@/components/score/NightStepper';
import { PlanningFooter } from '@/components/score/PlanningFooter';
import { BackBar } from '@/components/screen/BackBar';
import { NightVisionButton } from '@/components/screen/NightVisionButton';
import { PlaceLoader } from '@/components/screen/PlaceLoader';
import { Screen } from '@/components/screen/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SkyList } from '@/components/sky/SkyList';
import { Text } from '@/components/Text';
import { TripButton, TripNotice } from '@/components/trip/TripButton';
import type { Place } from '@/domain/place';
import { OUTLOOK_NIGHT_COUNT, summarizeOutlook } from '@/domain/planning/outlook';
import { describeTimeZone } from '@/i18n/nightText';
import type { RootScreenProps, RootStackParams } from '@/navigation/routes';
import { describeGlowBasis, describeUsualCloudBasis } from '@/state/dataBasis';
import { useAlerts, useDetailedForecastLoader, useParkInfo } from '@/state/feeds/useFeeds';
import { useLocalizer } from '@/state/RuntimeContext';
import { useReducedMotion } from '@/state/useReducedMotion';
import { useNightScore, useUpcomingScores } from '@/state/useScores';
import { useSelectedNight } from '@/state/useSelectedNight';
import { SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { ClosureBanner } from './header/ClosureBanner';
import { SaveButton, ShareButton } from './header/PlaceActions';
import { PlaceHeader } from './header/PlaceHeader';
import { NightsTab } from './nights/NightsTab';
import { ParkTab } from './park/ParkTab';
import { WeatherTab } from './weather/WeatherTab';

const TABS = ['nights', 'sky', 'park', 'weather'] as const;
type Tab = (typeof TABS)[number];

function PlaceContent({ place, params }: { place: Place; params: RootStackParams['Place'] }): ReactElement {
  const styles = useStyles();
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const [tab, setTab] = useState<Tab>('nights');
  const { nightDate, tonightDate, selectNight } = useSelectedNight(place, params);
  const score = useNightScore(place, nightDate);
  const scores = useUpcomingScores(place, OUTLOOK_NIGHT_COUNT);
  const outlook = useMemo(() => summarizeOutlook(scores), [scores]);

  // Choosing Sky, Park or Weather scrolls the tab bar to the top, to make room for that tab's content.
  const scrollRef = useRef<ScrollView>(null);
  const overviewHeight = useRef(0);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (tab !== 'nights')
      scrollRef.current?.scrollTo({ y: overviewHeight.current, animated: !isMotionReduced });
  }, [tab, isMotionReduced]);

  const isUsPark = place.usParkCode !== null;
  const refreshForecast = useDetailedForecastLoader(place);
  const alerts = useAlerts(place.usParkCode);
  // Loaded on every tab, so that it is on the phone before the signal is lost.
  const parkInfo = useParkInfo(place.usParkCode);

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <BackBar>
          <NightVisionButton />
          <ShareButton place={place} score={score} />
          <SaveButton place={place} />
        </BackBar>
      }
      onRefresh={() => Promise.all([refreshForecast(), alerts.refresh(), parkInfo.refresh()])}
    >
      <View
        style={styles.overview}
        onLayout={({ nativeEvent }) => (overviewHeight.current = nativeEvent.layout.height)}
      >
        <PlaceHeader
          place={place}
          score={score}
          outlook={outlook}
          tonightDate={tonightDate}
          onSelectNight={selectNight}
        />
        <ClosureBanner alerts={isUsPark ? alerts : null} />
        <ForecastNotice place={place} onRetry={refreshForecast} />
        <View style={styles.buttons}>
          <TripButton place={place} nightDate={nightDate} style={styles.button} />
          <Button
            variant="secondary"
            icon="telescope-outline"
            label={t('place.fieldMode')}
            style={styles.button}
            onPress={() => navigation.navigate('Field', { placeId: place.id })}
          />
        </View>
        <TripNotice place={place} nightDate={nightDate} onShowNight={selectNight} />
        <Text variant="micro" tone="textMuted" isCentered>
          {t('score.advice')}
        </Text>
      </View>
      <SegmentedControl<Tab>
        purpose="tabs"
        label={t('place.tabs.label')}
        options={TABS.filter((value) => isUsPark || value !== 'park').map((value) => ({
          value,
          label: t(`place.tabs.${value}`),
        }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'nights' && (
        <NightsTab
          place={place}
          scores={scores}
          outlook={outlook}
          selected={score}
          tonightDate={tonightDate}
          onSelect={selectNight}
        />
      )}
      {(tab === 'sky' || tab === 'weather') && (
        <View style={styles.stepper}>
          <NightStepper nightDate={nightDate} tonightDate={tonightDate} onChange={selectNight} />
        </View>
      )}
      {tab === 'sky' && <SkyList place={place} score={score} />}
      {tab === 'weather' && <WeatherTab place={place} score={score} />}
      {tab === 'park' && (
        <ParkTab
          place={place}
          parkInfo={parkInfo}
          alerts={alerts.data}
          nightDate={nightDate}
          tonightDate={tonightDate}
        />
      )}
      <PlanningFooter
        hasAdvice={false}
        notes={[
          describeTimeZone(localizer, score.night, place.timeZone),
          ...(tab === 'nights'
            ? [describeGlowBasis(localizer, place), describeUsualCloudBasis(localizer)]
            : []),
        ]}
      />
    </Screen>
  );
}

/** A route with another place or night remounts the content, which resets the tab and the scroll offset. */
export function PlaceScreen({ route: { params } }: RootScreenProps<'Place'>): ReactElement {
  return (
    <PlaceLoader placeId={params.placeId}>
      {(place) => <PlaceContent key={[place.id, params.nightDate].join()} place={place} params={params} />}
    </PlaceLoader>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  overview: { gap: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1, flexBasis: 136 * fontScale, paddingHorizontal: SPACING.sm },
  stepper: { marginVertical: -SPACING.sm },
}));
