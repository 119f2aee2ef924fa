import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { useReducedMotion } from '@/state/useReducedMotion';

/** Screens draw their own headers, and fade instead of sliding when motion is reduced. */
export function useStackOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    freezeOnBlur: true,
    // Sliders, the timeline and the chart take sideways drags, so on iOS only a swipe from the edge goes back.
    fullScreenGestureEnabled: false,
    animation: useReducedMotion() ? 'fade' : 'default',
  };
}
