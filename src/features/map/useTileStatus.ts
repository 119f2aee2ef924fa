import { useEffect, useState } from 'react';

import { useEnvironment, useServices } from '@/state/RuntimeContext';

/** The state of Google's tiles. The app's own map is shown in every state but `loaded`. */
export type TileStatus = 'unavailable' | 'offline' | 'loading' | 'timedOut' | 'loaded';

export interface TileLoader {
  status: TileStatus;
  /** Increases with each retry, which mounts a new Google map. */
  attemptIndex: number;
  reportLoad(): void;
  retry(): void;
}

export const TILE_TIMEOUT_MS = 10_000;

export function useTileStatus(): TileLoader {
  const hasGoogleMap = useServices().map.GoogleMap !== null;
  const isOnline = useEnvironment((state) => state.isOnline);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [progress, setProgress] = useState<'loading' | 'timedOut' | 'loaded'>('loading');
  // The Google map is unmounted while offline, so it starts again afterwards.
  if (!isOnline && progress !== 'loading') setProgress('loading');
  const status = hasGoogleMap ? (isOnline ? progress : 'offline') : 'unavailable';

  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timer = setTimeout(() => setProgress('timedOut'), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return {
    status,
    attemptIndex,
    reportLoad: () => setProgress('loaded'),
    retry() {
      setAttemptIndex(attemptIndex + 1);
      setProgress('loading');
    },
  };
}
