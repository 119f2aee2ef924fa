import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  isHighlighted?: boolean;
}

export function Chip({ label, icon, isHighlighted, style, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = isHighlighted ? 'accentBright' : 'textMuted';
  return (
    <Touchable style={[styles.target, style]} {...props}>
      <View style={[styles.chip, isHighlighted && styles.highlighted]}>
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text variant="caption" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 34,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: 17,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  highlighted: { borderColor: colors.accentBorder, backgroundColor: colors.selection },
  label: { flexShrink: 1 },
}));
