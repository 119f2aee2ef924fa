import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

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

/** Feeds the phone's orientation to `controller`, only while the screen is in front and the app in the foreground. */
export function useMotion(controller: ChartController, { lat, lon }: Place): Motion {
  const { motion, clock } = useServices();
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
      return () => {
        unsubscribe();
        controller.setSensorOrientation(null);
      };
    }, [motion, clock, controller, lat, lon, isFollowing, isForeground]),
  );

  return { hasSensors, isFollowing, toggleFollowing: () => setIsEnabled(!isEnabled) };
}
