import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useLocalizer } from '@/state/RuntimeContext';
import { DEFAULT_MAX_BRIGHTNESS } from '@/state/screenDimmer';
import { SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { FIELD_TOUCH_SIZE } from './fieldMetrics';

const LEVELS = [DEFAULT_MAX_BRIGHTNESS, 0.1, 0.02];

interface BrightnessSheetProps {
  /** Null for the default. */
  chosenLevel: number | null;
  onChoose(level: number): void;
  onClose(): void;
}

export function BrightnessSheet({ chosenLevel, onChoose, onClose }: BrightnessSheetProps): ReactElement {
  const styles = useStyles();
  const { t, formatPercent } = useLocalizer();
  return (
    <Sheet title={t('field.brightness.title')} onClose={onClose}>
      <Text>{t('field.brightness.explanation')}</Text>
      {Platform.OS === 'android' && <Text variant="caption">{t('field.brightness.adaptive')}</Text>}
      <View role="radiogroup" aria-label={t('field.brightness.title')} style={styles.levels}>
        {LEVELS.map((level) => {
          const isChecked = level === (chosenLevel ?? DEFAULT_MAX_BRIGHTNESS);
          return (
            <Button
              key={level}
              role="radio"
              aria-checked={isChecked}
              variant={isChecked ? 'primary' : 'secondary'}
              icon={isChecked ? 'checkmark' : undefined}
              label={formatPercent(100 * level)}
              onPress={() => onChoose(level)}
              style={styles.level}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  levels: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  level: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 84 * fontScale,
    minHeight: FIELD_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
  },
}));
