import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/theme';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  isOn: boolean;
  disabled?: boolean;
  onChange(isOn: boolean): void;
}

/** A row that is one switch. It is drawn here because the system's switch shows white in night vision. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors, isNightVision }) => ({
  track: { width: 50, height: 30, borderRadius: 15, padding: 3, backgroundColor: colors.track },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.textMuted },
  thumbOn: { backgroundColor: isNightVision ? colors.background : colors.text },
}));
