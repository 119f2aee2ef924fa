import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Dial } from '@/components/dial/Dial';
import { ListRow } from '@/components/ListRow';
import { RowPanel } from '@/components/Panel';
import { CapLine } from '@/components/score/CapLine';
import { ForecastNotice } from '@/components/score/ForecastNotice';
import { NightStepper } from '@/components/score/NightStepper';
import { PlanningFooter } from '@/components/score/PlanningFooter';
import { BackBar } from '@/components/screen/BackBar';
import { NightVisionButton } from '@/components/screen/NightVisionButton';
import { PlaceLoader } from '@/components/screen/PlaceLoader';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { SkyList } from '@/components/sky/SkyList';
import { Text } from '@/components/Text';
import { TripButton, TripNotice } from '@/components/trip/TripButton';
import type { Place } from '@/domain/place';
import { joinSpoken } from '@/i18n/joinText';
import { describePlaceName } from '@/i18n/placeText';
import { describeBestHours, describeScore } from '@/i18n/scoreText';
import type { RootScreenProps, RootStackParams } from '@/navigation/routes';
import { useDetailedForecastLoader } from '@/state/feeds/useFeeds';
import { useLocalizer } from '@/state/RuntimeContext';
import { useScorer } from '@/state/useScores';
import { useSelectedNight } from '@/state/useSelectedNight';
import { SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { NightTimes } from './NightTimes';
import { PartBreakdown } from './PartBreakdown';
import { Unknowns } from './Unknowns';

function NightDetail({ place, params }: { place: Place; params: RootStackParams['Night'] }): ReactElement {
  const styles = useStyles();
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const scorer = useScorer();
  const refreshForecast = useDetailedForecastLoader(place);
  const { nightDate, tonightDate, selectNight } = useSelectedNight(place, params);
  const score = scorer.getScore(place, nightDate);
  const bestHoursText = describeBestHours(localizer, scorer.getBestHours(place, nightDate), place.timeZone);
  const source = t(`score.source.${score.cloudSource}`);

  return (
    <Screen
      header={
        <BackBar>
          <NightVisionButton />
        </BackBar>
      }
      onRefresh={refreshForecast}
    >
      <View>
        <Text variant="title" role="heading" isCentered>
          {describePlaceName(localizer, place)}
        </Text>
        <NightStepper nightDate={nightDate} tonightDate={tonightDate} onChange={selectNight} />
        <View accessible role="img" aria-label={joinSpoken(describeScore(localizer, score), bestHoursText)}>
          <Dial place={place} score={score} />
        </View>
        <CapLine place={place} score={score} isCentered />
        <View accessible role="group" aria-label={t('night.cloudSource', { source })} style={styles.source}>
          <Text variant="caption" tone="accentBright" testID="cloud-source" isCentered>
            {source}
          </Text>
        </View>
      </View>
      <ForecastNotice place={place} onRetry={refreshForecast} />
      <TripButton place={place} nightDate={nightDate} />
      <TripNotice place={place} nightDate={nightDate} onShowNight={selectNight} />
      <Section title={t('night.parts.title')}>
        <PartBreakdown place={place} score={score} />
      </Section>
      <Section title={t('night.times.title')}>
        <NightTimes place={place} night={score.night} />
      </Section>
      <SkyList place={place} score={score} />
      <Section title={t('night.unknown.title')}>
        <Unknowns place={place} score={score} />
      </Section>
      <RowPanel>
        <ListRow
          icon="calendar-outline"
          title={t('night.openPlace')}
          onPress={() => navigation.navigate('Place', { placeId: place.id, nightDate }, { pop: true })}
        />
        <ListRow
          icon="help-outline"
          title={t('night.scoreGuide')}
          onPress={() => navigation.navigate('ScoreGuide')}
        />
      </RowPanel>
      <PlanningFooter />
    </Screen>
  );
}

export function NightScreen({ route: { params } }: RootScreenProps<'Night'>): ReactElement {
  return (
    <PlaceLoader placeId={params.placeId}>
      {(place) => <NightDetail place={place} params={params} />}
    </PlaceLoader>
  );
}

const useStyles = createStyles(({ colors }) => ({
  source: {
    alignSelf: 'center',
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.lg,
    backgroundColor: colors.surfaceRaised,
  },
}));
