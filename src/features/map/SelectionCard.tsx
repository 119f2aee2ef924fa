import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Panel } from '@/components/Panel';
import { CapLine } from '@/components/score/CapLine';
import { ScoreRing } from '@/components/score/ScoreRing';
import { Text } from '@/components/Text';
import { estimateBortleClass } from '@/domain/scoring/skyBrightness';
import type { NightScore } from '@/domain/scoring/types';
import { joinFacts, joinSpoken } from '@/i18n/joinText';
import { describePlaceName } from '@/i18n/placeText';
import { describeBestHours, describeScore } from '@/i18n/scoreText';
import { useLocalizer } from '@/state/RuntimeContext';
import { useAnnouncement } from '@/state/useAnnouncement';
import { useOrigin } from '@/state/usePlaces';
import { useScorer } from '@/state/useScores';
import { SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { describeOffsetOrKind } from './mapText';
import type { Selection } from './useSelection';

interface SelectionCardProps extends Selection {
  score: NightScore;
  onClose(): void;
}

/** A place's card opens the place. A spot's card offers to save it. */
export function SelectionCard({ place, spot, score, onClose }: SelectionCardProps): ReactElement {
  const styles = useStyles();
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const origin = useOrigin();
  const bestHours = useScorer().getBestHours(place, score.nightDate);
  const name = describePlaceName(localizer, place);
  const facts = spot
    ? joinFacts(spot.location, t('score.fact.bortle', { bortleClass: estimateBortleClass(place.glowMag) }))
    : [
        describeOffsetOrKind(localizer, origin, place),
        describeBestHours(localizer, bestHours, place.timeZone),
      ]
        .filter(Boolean)
        .join('\n');
  const scoreText = describeScore(localizer, score);

  useAnnouncement(joinSpoken(name, scoreText));

  const summary = (
    <>
      <View style={styles.summary}>
        <View accessible role="img" aria-label={scoreText}>
          <ScoreRing total={score.total} size={54} />
        </View>
        <View style={styles.text}>
          <Text variant="headline" maxScale={1.3} numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" tone="textMuted" maxScale={1.5}>
            {facts}
          </Text>
        </View>
        {spot ? (
          <IconButton icon="close" label={t('common.close')} onPress={onClose} style={styles.close} />
        ) : (
          <Icon name="chevron-forward" tone="accent" />
        )}
      </View>
      <CapLine place={place} score={score} />
    </>
  );

  if (!spot) {
    return (
      <Panel
        isPrimary
        testID="map-card"
        style={styles.card}
        onPress={() => navigation.navigate('Place', { placeId: place.id, nightDate: score.nightDate })}
      >
        {summary}
      </Panel>
    );
  }

  function openAddSpot(): void {
    navigation.navigate('AddSpot', { coordinates: { lat: place.lat, lon: place.lon } });
    onClose();
  }

  return (
    <Panel isPrimary testID="map-card" style={styles.card}>
      {summary}
      <Button icon="bookmark-outline" label={t('map.spot.save')} onPress={openAddSpot} />
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md, backgroundColor: colors.surface },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  close: { marginHorizontal: -SPACING.sm },
}));
