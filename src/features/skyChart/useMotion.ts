import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Place } from '@/domain/place';
import { getDeclinationDegrees } from '@/domain/skyChart/declination';
import { addHeading } from '@/domain/skyChart/orientation';
import type { MotionAccess } from '@/services/motion';
import { useEnvironment, useServices } from '@/state/RuntimeContext';

import type { ChartController } from './chartController';

export interface Motion {
  /** Null until the system has answered. */
  access: MotionAccess | null;
  isFollowing: boolean;
  toggleFollowing(): void;
}

/** Feeds the phone's orientation to `controller`, only while the screen is in front and the app in the foreground. */
export function useMotion(controller: ChartController, { lat, lon }: Place): Motion {
  const { motion, clock } = useServices();
  const isForeground = useEnvironment((state) => state.isForeground);
  const [access, setAccess] = useState<MotionAccess | null>(null);
  const [isEnabled, setIsEnabled] = useState(true);
  const isFollowing = isEnabled && access === 'granted';

  useFocusEffect(
    useCallback(() => {
      // Repeated on each return, because the user may have changed the system settings.
      if (isForeground) motion.requestAccess().then(setAccess, () => setAccess('unavailable'));
    }, [motion, isForeground]),
  );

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

  return { access, isFollowing, toggleFollowing: () => setIsEnabled(!isEnabled) };
}
