import { type ReactElement, useEffect } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import { TRANSITION_MS } from '@/theme/metrics';

import type { DialArc } from './dialModel';
import { buildArcPath } from '../score/arc';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const TIMING = { duration: TRANSITION_MS, reduceMotion: ReduceMotion.Never };

interface AnimatedArcProps extends Pick<
  PathProps,
  'stroke' | 'strokeWidth' | 'strokeLinecap' | 'strokeDasharray' | 'strokeOpacity'
> {
  radius: number;
  arc: DialArc;
}

/** An arc whose ends glide to their new positions when `arc` changes. */
export function AnimatedArc({ radius, arc, ...strokeProps }: AnimatedArcProps): ReactElement {
  const start = useSharedValue(arc.start);
  const end = useSharedValue(arc.end);

  useEffect(() => {
    start.set(withTiming(arc.start, TIMING));
    end.set(withTiming(arc.end, TIMING));
  }, [arc.start, arc.end, start, end]);

  const animatedProps = useAnimatedProps(() => ({ d: buildArcPath(radius, start.get(), end.get()) }));
  return <AnimatedPath animatedProps={animatedProps} fill="none" {...strokeProps} />;
}
