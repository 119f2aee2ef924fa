import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** iOS has no trait for a tab, so VoiceOver would not call it a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  /** `tabs` switch the content below; `choice` picks a value. */
  purpose?: 'tabs' | 'choice';
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  purpose = 'choice',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isTabs = purpose === 'tabs';
  return (
    <View role={isTabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...(isTabs
              ? { role: TAB_ROLE, 'aria-selected': isSelected }
              : { role: 'radio', 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text tone={isSelected ? 'accentBright' : 'textMuted'} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: RADIUS.button + 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.accentBorder, backgroundColor: colors.selection },
}));
