import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getSunAltitudeDegrees } from '@/domain/astronomy/twilight';

import { useEnvironment, useRuntime, useSetting } from './RuntimeContext';
import { useHomePlace } from './usePlaces';

const CIVIL_TWILIGHT_ALTITUDE_DEGREES = -6;

interface NightVision {
  isOn: boolean;
  /** Flips the theme. In `auto` mode the flip lasts until the next dusk or dawn, and the mode stays. */
  toggle(): Promise<void>;
}

export function useNightVision(): NightVision {
  const { settings, nightVisionOverride } = useRuntime();
  const mode = useSetting('nightVision');
  const home = useHomePlace();
  const isAfterDusk = useEnvironment(
    ({ nowMs }) => home !== null && getSunAltitudeDegrees(home, nowMs) < CIVIL_TWILIGHT_ALTITUDE_DEGREES,
  );
  const override = useStore(nightVisionOverride, (state) => state.isOn);

  useEffect(() => {
    // The override ends once the automatic state agrees with it, or the mode changes.
    if (override !== null && (mode !== 'auto' || override === isAfterDusk))
      nightVisionOverride.setState({ isOn: null });
  }, [mode, override, isAfterDusk, nightVisionOverride]);

  const isOn = mode === 'auto' ? (override ?? isAfterDusk) : mode === 'on';
  return {
    isOn,
    async toggle() {
      if (mode === 'auto') nightVisionOverride.setState({ isOn: !isOn });
      else await settings.update({ nightVision: isOn ? 'off' : 'on' });
    },
  };
}
