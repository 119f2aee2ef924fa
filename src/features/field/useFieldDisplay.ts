import { useEffect, useId, useMemo, useState } from 'react';

import { useRuntime } from '@/state/RuntimeContext';
import { createScreenDimmer } from '@/state/screenDimmer';

/**
 * Keeps the screen dim and awake while the caller is mounted, which includes the time under a pushed screen.
 * `chosenLevel` is null for the default. Returns true once the system has refused a call.
 */
export function useFieldDisplay(chosenLevel: number | null): boolean {
  const { services, environment } = useRuntime();
  const { display } = services;
  const dimmer = useMemo(() => createScreenDimmer(display), [display]);
  const wakeLockTag = useId();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    display.acquireWakeLock(wakeLockTag).catch(() => setHasFailed(true));
    // These fail only when Android has destroyed the window, which ends both overrides anyway.
    return () => void Promise.allSettled([display.releaseWakeLock(wakeLockTag), dimmer.restore()]);
  }, [display, dimmer, wakeLockTag]);

  useEffect(() => {
    function updateBrightness(): void {
      // iOS ignores brightness changes from the background, so the level is restored as soon as the app is inactive.
      const { isActive } = environment.store.getState();
      (isActive ? dimmer.dim(chosenLevel) : dimmer.restore()).catch(() => setHasFailed(true));
    }
    updateBrightness();
    // A covered screen is frozen and does not render, so this subscribes to the store instead of selecting from it.
    return environment.store.subscribe((state, previous) => {
      if (state.isActive !== previous.isActive) updateBrightness();
    });
  }, [dimmer, environment, chosenLevel]);

  return hasFailed;
}
