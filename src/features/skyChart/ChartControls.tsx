import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { getCompassIndex } from '@/domain/geo/distance';
import { COMPASS_AZIMUTHS } from '@/domain/skyChart/frame';
import { useLocalizer } from '@/state/RuntimeContext';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import type { ChartController } from './chartController';
import type { Motion } from './useMotion';

const ZOOM_STEP = 1.45;

interface RoundButtonProps {
  icon: IconName;
  label: string;
  /** Makes the button a switch. */
  isOn?: boolean;
  onPress(): void;
}

function RoundButton({ isOn, ...props }: RoundButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <IconButton
      {...props}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      tone={isOn ? 'accent' : 'textMuted'}
      style={[styles.button, isOn && styles.buttonOn]}
    />
  );
}

/** Gives the direction when the horizon's compass points are out of view. */
function FacingText({ controller }: { controller: ChartController }): ReactElement {
  const { t, formatDirection } = useLocalizer();
  const azimuthDegrees = useStore(
    controller.store,
    ({ view }) => COMPASS_AZIMUTHS[getCompassIndex(view.azimuthDegrees)]!,
  );
  const describeFacing = (length: 'short' | 'long'): string =>
    t('skyChart.facing', { direction: formatDirection(azimuthDegrees, length) });
  return (
    <Text
      aria-label={describeFacing('long')}
      variant="caption"
      tone="textMuted"
      maxScale={1.2}
      numberOfLines={2}
      style={useStyles().facing}
    >
      {describeFacing('short')}
    </Text>
  );
}

/** Shown once the user has dragged to correct the compass. */
export function CorrectionChip({ controller }: { controller: ChartController }): ReactElement | null {
  const { t, formatNumber } = useLocalizer();
  const degrees = useStore(controller.store, (state) => Math.abs(Math.round(state.correctionDegrees)));
  if (degrees === 0) return null;
  return (
    <Chip
      icon="refresh"
      label={t('skyChart.correction', { degrees: formatNumber(degrees) })}
      onPress={controller.resetCorrection}
    />
  );
}

interface ChartControlsProps {
  controller: ChartController;
  motion: Motion;
  isSpeechOn: boolean;
  onToggleSpeech(): void;
}

export function ChartControls({
  controller,
  motion,
  isSpeechOn,
  onToggleSpeech,
}: ChartControlsProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  return (
    <View style={styles.row}>
      {motion.hasSensors && (
        <RoundButton
          icon={motion.isFollowing ? 'compass' : 'compass-outline'}
          label={t('skyChart.follow')}
          isOn={motion.isFollowing}
          onPress={motion.toggleFollowing}
        />
      )}
      {motion.isFollowing && (
        <RoundButton
          icon={isSpeechOn ? 'volume-high' : 'volume-mute-outline'}
          label={t('skyChart.speak')}
          isOn={isSpeechOn}
          onPress={onToggleSpeech}
        />
      )}
      <View style={styles.middle}>
        <FacingText controller={controller} />
      </View>
      <RoundButton
        icon="remove"
        label={t('skyChart.zoomOut')}
        onPress={() => controller.zoomBy(1 / ZOOM_STEP)}
      />
      <RoundButton icon="add" label={t('skyChart.zoomIn')} onPress={() => controller.zoomBy(ZOOM_STEP)} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm, pointerEvents: 'box-none' },
  middle: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
  facing: { paddingHorizontal: SPACING.xs },
  button: {
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  buttonOn: { borderColor: colors.accentBorder, backgroundColor: colors.selection },
}));
