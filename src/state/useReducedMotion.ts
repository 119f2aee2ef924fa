import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion as useInitialReducedMotion } from 'react-native-reanimated';

/** Follows the system's reduced-motion setting, also when it changes while the app is open. */
export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(useInitialReducedMotion());
  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}
