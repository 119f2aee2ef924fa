import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Coordinates } from '@/domain/place';
import { useServices } from '@/state/RuntimeContext';

export type LocationProblem = 'denied' | 'unavailable';

interface DevicePosition {
  position: Coordinates | null;
  problem: LocationProblem | null;
  isLocating: boolean;
  /** Asks for permission if needed. It leaves the Tonight origin as it is. */
  locate(onLocated: (position: Coordinates) => void): void;
  dismissProblem(): void;
}

export function useDevicePosition(): DevicePosition {
  const { location } = useServices();
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [problem, setProblem] = useState<LocationProblem | null>(null);
  const { mutate, isPending } = useMutation({
    async mutationFn(onLocated: (position: Coordinates) => void) {
      setProblem(null);
      if ((await location.requestPermission()) !== 'granted') return setProblem('denied');
      const fix = await location.getPosition('approximate');
      if (!fix) return setProblem('unavailable');
      setPosition(fix);
      onLocated(fix);
    },
    onError: () => setProblem('unavailable'),
  });
  return { position, problem, isLocating: isPending, locate: mutate, dismissProblem: () => setProblem(null) };
}
