import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { useTheme } from '@/theme/theme';

import type { TextTone } from './Text';

export type IconName = ComponentProps<typeof Ionicons>['name'];

export const ICON_FONT = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'textMuted' }: IconProps): ReactElement {
  return (
    <Ionicons name={name} size={size} color={useTheme().colors[tone]} allowFontScaling={false} aria-hidden />
  );
}
