import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/domain/place';
import type { NightScore } from '@/domain/scoring/types';
import { type AuroraForecast, canListAurora } from '@/domain/sky/aurora';
import { isMilkyWayHiddenByGlow } from '@/domain/sky/core';
import type { TargetId, Viewing } from '@/domain/sky/types';
import { createNightContext } from '@/domain/sky/viewing';
import { describeDarknessReturn } from '@/i18n/scoreText';
import { type FeedView, useAurora } from '@/state/feeds/useFeeds';
import { useLocalizer, useNowMs } from '@/state/RuntimeContext';
import { useTonightDate } from '@/state/useScores';
import { useSkyList } from '@/state/useSkyList';
import { SPACING } from '@/theme/metrics';

import { Notice } from '../Notice';
import { Text } from '../Text';
import { AuroraNotice } from './AuroraNotice';
import { CorePanel } from './CorePanel';
import { SkyItemsPanel } from './SkyItemsPanel';

interface SkyListProps {
  place: Place;
  score: NightScore;
}

/** Says when daylight, twilight or town lights shorten the list. */
function BrightSkyNotice({ place, score }: SkyListProps): ReactElement | null {
  const localizer = useLocalizer();
  const { t } = localizer;
  const darknessReturn = useMemo(
    () => describeDarknessReturn(localizer, place, score),
    [localizer, place, score],
  );
  if (score.night.darkness) {
    return isMilkyWayHiddenByGlow(place) ? (
      <Notice icon="business-outline" message={t('sky.list.brightSky')} />
    ) : null;
  }
  const cause = t(score.night.polarState === 'sunStaysUp' ? 'sky.list.sunStaysUp' : 'sky.list.noDarkness');
  return <Notice icon="sunny-outline" message={[cause, darknessReturn].filter(Boolean).join(' ')} />;
}

function SkyPanels({
  place,
  score,
  auroraFeed,
}: SkyListProps & { auroraFeed?: FeedView<AuroraForecast> }): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const isTonight = useTonightDate(place) === score.nightDate;
  const { window, core, items, auroraStatus } = useSkyList(place, score, auroraFeed?.data ?? null);

  function openChart(targetId: TargetId, { bestTimeMs }: Viewing): void {
    navigation.navigate('SkyChart', {
      placeId: place.id,
      nightDate: score.nightDate,
      targetId,
      timeMs: bestTimeMs,
    });
  }

  return (
    <View style={styles.list}>
      <BrightSkyNotice place={place} score={score} />
      <CorePanel
        core={core}
        window={window}
        night={score.night}
        place={place}
        onOpen={(viewing) => openChart(core.targetId, viewing)}
      />
      <SkyItemsPanel
        title={t(isTonight ? 'sky.list.tonight' : 'sky.list.otherNight')}
        items={items}
        window={window}
        timeZone={place.timeZone}
        onOpen={(item) => openChart(item.targetId, item)}
      />
      {auroraFeed && <AuroraNotice auroraStatus={auroraStatus} feed={auroraFeed} />}
      <Text variant="caption" tone="textMuted" isCentered>
        {t('sky.list.footnote')}
        {auroraStatus === 'notTonight' && score.night.darkness && `\n${t('sky.aurora.notTonight')}`}
      </Text>
    </View>
  );
}

/** Requests the aurora grid for as long as it is mounted. */
function SkyPanelsWithAurora(props: SkyListProps): ReactElement {
  return <SkyPanels {...props} auroraFeed={useAurora()} />;
}

/** What can be seen from `place` during the night of `score`. Each item opens the sky chart at its best time. */
export function SkyList({ place, score }: SkyListProps): ReactElement {
  const nowMs = useNowMs();
  return canListAurora(createNightContext(place, score.night), nowMs) ? (
    <SkyPanelsWithAurora place={place} score={score} />
  ) : (
    <SkyPanels place={place} score={score} />
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.md } });
