import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Place } from '@/domain/place';
import { MAX_PART } from '@/domain/scoring/parts';
import { estimateBortleClass } from '@/domain/scoring/skyBrightness';
import type { NightScore, ScorePart } from '@/domain/scoring/types';
import { HOUR_MS } from '@/domain/time/units';
import type { Localizer } from '@/i18n/localizer';
import { useLocalizer } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { Text } from '../Text';

export const SCORE_PARTS: readonly ScorePart[] = ['moon', 'cloud', 'glow', 'darkHours'];

function describePartFact(localizer: Localizer, place: Place, score: NightScore, part: ScorePart): string {
  const { t, formatPercent, formatDuration } = localizer;
  const { night } = score;
  switch (part) {
    case 'moon':
      return night.moonUpFraction === 0
        ? t('score.fact.moonDown')
        : t('score.fact.moonLit', { percent: formatPercent(100 * night.moonIllumination) });
    case 'cloud':
      return t('score.fact.cloudCover', { percent: formatPercent(score.cloudPct) });
    case 'glow':
      return place.isGlowAssumed
        ? t('score.fact.glowAssumed')
        : t('score.fact.bortle', { bortleClass: estimateBortleClass(place.glowMag) });
    case 'darkHours':
      return night.darkness ? formatDuration(night.darknessHours * HOUR_MS) : t('score.fact.noDarkness');
  }
}

/** One part's value as a bar. The part that caps the night has the warning colour. */
export function PartBar({ score, part }: { score: NightScore; part: ScorePart }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.fill,
          score.capPart === part && styles.capFill,
          { width: `${(100 * score[part]) / MAX_PART}%` },
        ]}
      />
    </View>
  );
}

/** The four parts side by side, or in two rows when the screen is narrow or the text is large. */
export function PartBars({ place, score }: { place: Place; score: NightScore }): ReactElement {
  const styles = useStyles();
  const localizer = useLocalizer();
  const { t } = localizer;

  function renderPart(part: ScorePart): ReactElement {
    const name = t(`score.part.${part}`);
    const fact = describePartFact(localizer, place, score, part);
    return (
      <View
        key={part}
        accessible
        role="group"
        aria-label={t('score.partSpoken', { part: name, value: score[part], fact })}
        style={styles.part}
      >
        <View style={styles.heading}>
          <Text variant="caption" tone="textMuted" style={styles.name}>
            {name}
          </Text>
          <Text variant="captionStrong" tone={score.capPart === part ? 'warning' : 'text'}>
            {score[part]}
          </Text>
        </View>
        <PartBar score={score} part={part} />
        <Text variant="micro" tone="textMuted">
          {fact}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <View style={[styles.row, styles.pair]}>{SCORE_PARTS.slice(0, 2).map(renderPart)}</View>
      <View style={[styles.row, styles.pair]}>{SCORE_PARTS.slice(2).map(renderPart)}</View>
    </View>
  );
}

const MIN_PART_WIDTH = 66;

const useStyles = createStyles(({ colors, fontScale }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  pair: { flexGrow: 1, flexShrink: 1, flexBasis: 2 * MIN_PART_WIDTH * fontScale + SPACING.md },
  part: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_PART_WIDTH * fontScale, gap: SPACING.xs },
  heading: { flexDirection: 'row', justifyContent: 'space-between', gap: 2 },
  name: { flexShrink: 1 },
  track: { height: 5, borderRadius: 3, backgroundColor: colors.track },
  fill: { height: 5, borderRadius: 3, backgroundColor: colors.accent },
  capFill: { backgroundColor: colors.warning },
}));
