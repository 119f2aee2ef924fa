import { type ReactElement, useMemo } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Slider } from '@/components/Slider';
import { Text } from '@/components/Text';
import { getSkyCatalog } from '@/data/sky/skyCatalog';
import type { Place } from '@/domain/place';
import { findBestTimeMs, getScrubWindow, TIME_STEP_MS } from '@/domain/skyChart/chartTime';
import { type ChartTarget, isAboveHorizon } from '@/domain/skyChart/targetList';
import { describePlaceName } from '@/i18n/placeText';
import { describeTargetName } from '@/i18n/skyText';
import { useLocalizer } from '@/state/RuntimeContext';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import type { ChartController } from './chartController';
import { CorrectionChip } from './ChartControls';
import { describePosition } from './chartText';
import { GuidanceLine } from './GuidanceLine';
import type { ChartTime } from './useChartTime';
import type { Motion } from './useMotion';

interface ChartPanelProps {
  place: Place;
  time: ChartTime;
  target: ChartTarget | null;
  controller: ChartController;
  motion: Motion;
  isSunUp: boolean;
  isSpeechOn: boolean;
  onClearTarget(): void;
}

/** With a target the gestures need no hint, but a chart that cannot follow the phone always says why. */
function getStatus(
  { hasSensors, isFollowing }: Motion,
  hasTarget: boolean,
): 'unavailable' | 'following' | 'manual' | null {
  if (hasSensors === false) return 'unavailable';
  if (hasSensors === null || hasTarget) return null;
  return isFollowing ? 'following' : 'manual';
}

/** The target or the place, the state of the sensors, and the time. */
export function ChartPanel({
  place,
  time,
  target,
  controller,
  motion,
  isSunUp,
  isSpeechOn,
  onClearTarget,
}: ChartPanelProps): ReactElement {
  const styles = useStyles();
  const localizer = useLocalizer();
  const { t, formatTime, formatDate } = localizer;
  const { night, timeMs, selectTime } = time;
  const { startMs, endMs } = getScrubWindow(night);
  const timeText = formatTime(timeMs, place.timeZone);
  const status = getStatus(motion, target !== null);

  const targetName = target && describeTargetName(localizer, target.targetId, getSkyCatalog());
  const hiddenTargetId = target && !isAboveHorizon(target) ? target.targetId : null;
  const bestTimeMs = useMemo(
    () => (hiddenTargetId === null ? null : findBestTimeMs(hiddenTargetId, place, night, getSkyCatalog())),
    [hiddenTargetId, place, night],
  );

  function describeSubject(): string {
    if (!target) return t('skyChart.nightOf', { date: formatDate(night.nightDate, 'long') });
    return hiddenTargetId && bestTimeMs === null
      ? t('skyChart.belowHorizonAllNight')
      : describePosition(localizer, target);
  }

  return (
    <ScrollView
      style={styles.panel}
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
      showsVerticalScrollIndicator={false}
    >
      <View style={styles.row}>
        <View style={styles.heading}>
          <Text variant="name" style={styles.name}>
            {targetName ?? describePlaceName(localizer, place)}
          </Text>
          <Text variant="bodyStrong">{timeText}</Text>
        </View>
        {targetName !== null && (
          <IconButton
            icon="close"
            label={t('skyChart.clearTarget', { name: targetName })}
            onPress={onClearTarget}
            style={styles.clear}
          />
        )}
      </View>
      <Text variant="caption">{describeSubject()}</Text>
      {target && targetName !== null && motion.isFollowing && !hiddenTargetId && (
        <GuidanceLine
          key={target.targetId}
          controller={controller}
          target={target}
          targetName={targetName}
          isSpeechOn={isSpeechOn}
        />
      )}
      {isSunUp && (
        <Text variant="caption" tone="warning" style={styles.note}>
          {t('skyChart.status.daytime')}
        </Text>
      )}
      {status && (
        <Text variant="caption" tone="textMuted" style={styles.note}>
          {t(`skyChart.status.${status}`)}
        </Text>
      )}
      <View style={styles.chips}>
        {bestTimeMs !== null && (
          <Chip
            isHighlighted
            icon="time-outline"
            label={t('skyChart.showBestTime', { time: formatTime(bestTimeMs, place.timeZone) })}
            onPress={() => selectTime(bestTimeMs)}
          />
        )}
        {motion.isFollowing && <CorrectionChip controller={controller} />}
      </View>
      <View style={styles.row}>
        <View style={styles.slider}>
          <Slider
            label={t('skyChart.timeLabel')}
            valueText={timeText}
            min={startMs}
            max={endMs}
            step={TIME_STEP_MS}
            value={timeMs}
            onChange={selectTime}
          />
        </View>
        {time.isTonight && (
          <Chip label={t('skyChart.now')} isHighlighted={time.isLive} onPress={() => selectTime(null)} />
        )}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  panel: {
    flexGrow: 0,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  heading: {
    flex: 1,
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    columnGap: SPACING.sm,
  },
  name: isLargeText ? {} : { flex: 1 },
  clear: { marginRight: -SPACING.md, marginVertical: -SPACING.sm },
  // Aligns the track, and not the thumb, with the text.
  slider: { flex: 1, marginLeft: -SPACING.sm },
  note: { marginTop: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
}));
