import type { ReactElement } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import { useFrameEntry } from './FrameContext';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const EMPTY_PATH = 'M0 0';

type FramePathProps = Pick<PathProps, 'fill' | 'stroke' | 'strokeWidth' | 'strokeOpacity' | 'testID'> & {
  pathId: string;
};

/** Draws the frame's path with `pathId`. */
export function FramePath({ pathId, fill = 'none', ...props }: FramePathProps): ReactElement {
  const path = useFrameEntry('paths', pathId);
  const animatedProps = useAnimatedProps(() => ({ d: path.get() || EMPTY_PATH }));
  return <AnimatedPath animatedProps={animatedProps} fill={fill} strokeLinecap="round" {...props} />;
}
