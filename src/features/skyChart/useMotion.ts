import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useId, useState } from 'react';

import type { Place } from '@/domain/place';
import { getDeclinationDegrees } from '@/domain/skyChart/declination';
import { addHeading } from '@/domain/skyChart/orientation';
import { useEnvironment, useServices } from '@/state/RuntimeContext';

import type { ChartController } from './chartController';

export interface Motion {
  /** Null until the system has answered. */
  hasSensors: boolean | null;
  isFollowing: boolean;
  toggleFollowing(): void;
}

const ignoreError = (): void => undefined;

/**
 * Feeds the phone's orientation to `controller`, only while the screen is in front and the app in the foreground.
 * It holds a wake lock meanwhile, because pointing the phone does not reset the screen timeout.
 */
export function useMotion(controller: ChartController, { lat, lon }: Place): Motion {
  const { motion, clock, display } = useServices();
  const wakeLockTag = useId();
  const isForeground = useEnvironment((state) => state.isForeground);
  const [hasSensors, setHasSensors] = useState<boolean | null>(null);
  const [isEnabled, setIsEnabled] = useState(true);
  const isFollowing = isEnabled && hasSensors === true;

  useEffect(() => {
    motion.hasSensors().then(setHasSensors, () => setHasSensors(false));
  }, [motion]);

  useFocusEffect(
    useCallback(() => {
      if (!isFollowing || !isForeground) return undefined;
      const declinationDegrees = getDeclinationDegrees({ lat, lon }, clock.getNowMs());
      const unsubscribe = motion.subscribe((orientation) =>
        controller.setSensorOrientation(addHeading(orientation, declinationDegrees)),
      );
      // If the system refuses, the chart still works until the usual screen timeout.
      display.acquireWakeLock(wakeLockTag).catch(ignoreError);
      return () => {
        unsubscribe();
        display.releaseWakeLock(wakeLockTag).catch(ignoreError);
        controller.setSensorOrientation(null);
      };
    }, [motion, clock, display, wakeLockTag, controller, lat, lon, isFollowing, isForeground]),
  );

  return { hasSensors, isFollowing, toggleFollowing: () => setIsEnabled(!isEnabled) };
}
