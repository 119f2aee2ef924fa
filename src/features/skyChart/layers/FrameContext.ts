import { createContext, useContext, useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { ChartFrame } from '@/domain/skyChart/frame';

import type { ChartController } from '../chartController';

export const FrameContext = createContext<ChartController['store'] | null>(null);

type FrameEntry<Kind extends keyof ChartFrame> = ChartFrame[Kind][string];

/** One path or sprite of the current frame. It reaches the UI thread without a render, and only when it changes. */
export function useFrameEntry<Kind extends keyof ChartFrame>(
  kind: Kind,
  id: string,
): SharedValue<FrameEntry<Kind> | undefined> {
  const store = useContext(FrameContext);
  if (!store) throw new Error('useFrameEntry was called outside FrameContext');
  const sharedEntry = useSharedValue<FrameEntry<Kind> | undefined>(undefined);

  useEffect(() => {
    const selectEntry = ({ frame }: { frame: ChartFrame }): FrameEntry<Kind> =>
      frame[kind][id] as FrameEntry<Kind>;
    sharedEntry.set(selectEntry(store.getState()));
    return store.subscribe((state, previous) => {
      if (selectEntry(state) !== selectEntry(previous)) sharedEntry.set(selectEntry(state));
    });
  }, [store, kind, id, sharedEntry]);

  return sharedEntry;
}
