import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useEnvironment, useServices } from '@/state/RuntimeContext';

export const SECOND_MS = 1_000;

/** The current time, updated on each whole second while the screen is visible. */
export function useSecondClock(): number {
  const { clock } = useServices();
  const isForeground = useEnvironment((state) => state.isForeground);
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());

  useFocusEffect(
    useCallback(() => {
      if (!isForeground) return undefined;
      let timer: ReturnType<typeof setTimeout>;
      function readClock(): void {
        const timeMs = clock.getNowMs();
        setNowMs(timeMs);
        timer = setTimeout(readClock, SECOND_MS - (timeMs % SECOND_MS));
      }
      readClock();
      return () => clearTimeout(timer);
    }, [clock, isForeground]),
  );
  return nowMs;
}
