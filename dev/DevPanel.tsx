import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Chip } from '@/components/Chip';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { DAY_MS, HOUR_MS } from '@/domain/time/units';
import { useNowMs } from '@/state/RuntimeContext';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { API_MODES, type DevControls, devControls, SAMPLE_WEATHERS } from './controls';

const POSITIONS = {
  real: null,
  'Las Vegas': { lat: 36.17, lon: -115.14 },
  Munich: { lat: 48.137, lon: 11.575 },
  Christchurch: { lat: -43.53, lon: 172.63 },
  Tromsø: { lat: 69.649, lon: 18.955 },
};
const PERMISSIONS = { real: null, granted: 'granted', denied: 'denied' } as const;
const CLOCK_STEPS_MS = {
  '−1 day': -DAY_MS,
  '−1 h': -HOUR_MS,
  '+1 h': HOUR_MS,
  '+1 day': DAY_MS,
  '+30 days': 30 * DAY_MS,
};

const labelByValue = <Value extends string>(values: readonly Value[]): Record<string, Value> =>
  Object.fromEntries(values.map((value) => [value, value]));

function ControlChoice<Key extends keyof DevControls>(props: {
  control: Key;
  options: Record<string, DevControls[Key]>;
}): ReactElement {
  const { control, options } = props;
  const styles = useStyles();
  const current = useStore(devControls, (controls) => controls[control]);
  return (
    <Section title={control}>
      <View style={styles.chips}>
        {Object.entries(options).map(([label, value]) => (
          <Chip
            key={label}
            label={label}
            isHighlighted={value === current}
            onPress={() => devControls.setState({ [control]: value })}
          />
        ))}
      </View>
    </Section>
  );
}

function ClockControl(): ReactElement {
  const styles = useStyles();
  return (
    <Section title={`clock ${new Date(useNowMs()).toISOString().slice(0, 16)} UTC`}>
      <View style={styles.chips}>
        <Chip label="real" onPress={() => devControls.setState({ clockOffsetMs: 0 })} />
        {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
          <Chip
            key={label}
            label={label}
            onPress={() =>
              devControls.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + stepMs }))
            }
          />
        ))}
      </View>
    </Section>
  );
}

/** The "Sample weather" marker, which opens the dev controls. */
export function DevPanel(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  if (!useStore(devControls, (controls) => controls.isMarkerVisible)) return null;
  return (
    <>
      <Touchable
        hitSlop={SPACING.sm}
        onPress={() => setIsOpen(true)}
        style={[styles.marker, { top: insets.top }]}
      >
        <Text variant="micro" tone="warning" maxScale={1}>
          Sample weather
        </Text>
      </Touchable>
      {isOpen && (
        <Sheet title="Dev controls" onClose={() => setIsOpen(false)}>
          <ClockControl />
          <ControlChoice control="position" options={POSITIONS} />
          <ControlChoice control="locationPermission" options={PERMISSIONS} />
          <ControlChoice control="notificationPermission" options={PERMISSIONS} />
          <ControlChoice control="isOnline" options={{ real: null, offline: false }} />
          <ControlChoice control="apiMode" options={labelByValue(API_MODES)} />
          <ControlChoice control="weather" options={labelByValue(SAMPLE_WEATHERS)} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marker: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.cell,
    backgroundColor: colors.surfaceRaised,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
}));
