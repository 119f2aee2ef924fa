import { memo, type ReactElement } from 'react';

import { Text } from '@/components/Text';

import { useSkyChartPalette } from '../useSkyChartPalette';
import { FrameSprite } from './FrameSprite';
import { LABEL_STYLES, type TextLabel } from '../chartLabels';

/** Room for text that is wider than its estimate. */
const WIDTH_ALLOWANCE = 32;

type LabelProps = Omit<TextLabel, 'direction' | 'markerRadius'>;

const Label = memo(function Label({ id, kind, text, width, height, fontSize }: LabelProps): ReactElement {
  const { nightSky } = useSkyChartPalette();
  const { variant, tone, characterWidth, markerRadius, ...textStyle } = LABEL_STYLES[kind];
  return (
    <FrameSprite spriteId={id} width={width + WIDTH_ALLOWANCE} height={height} testID={id}>
      <Text
        variant={variant}
        tone={tone}
        numberOfLines={1}
        style={{ ...textStyle, fontSize, lineHeight: height, textShadowColor: nightSky, textShadowRadius: 3 }}
      >
        {text}
      </Text>
    </FrameSprite>
  );
});

export function LabelLayer({ labels }: { labels: readonly TextLabel[] }): ReactElement[] {
  return labels.map(({ direction, markerRadius, ...label }) => <Label key={label.id} {...label} />);
}
