import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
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
      {...(isOn !== undefined && { role: 'switch', 'aria-checked': isOn })}
      tone={isOn ? 'accent' : 'textMuted'}
      style={[styles.button, isOn && styles.buttonOn]}
    />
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
      {motion.access === 'granted' && (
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
      <View style={styles.spacer} />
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
  spacer: { flex: 1, pointerEvents: 'none' },
  button: {
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  buttonOn: { borderColor: colors.accentBorder, backgroundColor: colors.selection },
}));
