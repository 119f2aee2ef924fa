import type { TextStyle } from 'react-native';

import type { TextTone } from '@/components/Text';
import { getSkyCatalog } from '@/data/sky/skyCatalog';
import { COMPASS_AZIMUTHS } from '@/domain/skyChart/frame';
import type { ChartLabel } from '@/domain/skyChart/labelLayout';
import { convertHorizontalToVector } from '@/domain/skyChart/orientation';
import type { ChartScene } from '@/domain/skyChart/scene';
import type { ChartTarget } from '@/domain/skyChart/targetList';
import type { Localizer } from '@/i18n/localizer';
import { describeTargetName } from '@/i18n/skyText';
import type { TextVariant } from '@/theme/typography';

import { DISC_SIZE } from './layers/BodyLayer';
import { RETICLE_SIZE } from './layers/TargetLayer';

interface LabelStyle {
  variant: TextVariant;
  tone: TextTone;
  fontSize: number;
  letterSpacing: number;
  textTransform?: TextStyle['textTransform'];
  /** A generous mean width of a Latin character, in ems. */
  characterWidth: number;
  markerRadius: number;
}

export const LABEL_STYLES = {
  compass: {
    variant: 'title',
    tone: 'accent',
    fontSize: 14,
    letterSpacing: 0.5,
    characterWidth: 0.9,
    markerRadius: 0,
  },
  body: {
    variant: 'captionStrong',
    tone: 'accentBright',
    fontSize: 13,
    letterSpacing: 0,
    characterWidth: 0.66,
    markerRadius: 8,
  },
  star: {
    variant: 'caption',
    tone: 'text',
    fontSize: 11.5,
    letterSpacing: 0,
    characterWidth: 0.62,
    markerRadius: 4,
  },
  constellation: {
    variant: 'title',
    tone: 'accent',
    fontSize: 11,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
    characterWidth: 0.74,
    markerRadius: 0,
  },
} satisfies Record<string, LabelStyle>;

export interface TextLabel extends ChartLabel {
  text: string;
  kind: keyof typeof LABEL_STYLES;
  fontSize: number;
}

/** Larger labels would hide the sky. The list has the same names at full size. */
const MAX_FONT_SCALE = 1.35;
const LINE_HEIGHT = 1.5;
const FULL_WIDTH_PATTERN = /[\u3000-\uffff]/;
const COMPASS_ALTITUDE_DEGREES = -2.8;

type LabelSource = Pick<TextLabel, 'id' | 'kind' | 'text' | 'direction'> & { markerRadius?: number };

/** Estimates the size, because a measurement would arrive a frame late. */
function createLabel(source: LabelSource, fontScale: number): TextLabel {
  const style = LABEL_STYLES[source.kind];
  const fontSize = style.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  const characterWidth = FULL_WIDTH_PATTERN.test(source.text) ? 1 : style.characterWidth;
  return {
    ...source,
    fontSize,
    markerRadius: source.markerRadius ?? style.markerRadius,
    width: source.text.length * (characterWidth * fontSize + style.letterSpacing),
    height: LINE_HEIGHT * fontSize,
  };
}

/** The labels of a scene, the most important first. */
export function listChartLabels(
  scene: ChartScene,
  target: ChartTarget | null,
  localizer: Localizer,
  fontScale: number,
): TextLabel[] {
  const describeObject = (targetId: string): Pick<TextLabel, 'id' | 'text'> => ({
    id: `label:${targetId}`,
    text: describeTargetName(localizer, targetId, getSkyCatalog()) ?? '',
  });
  const targetSources: LabelSource[] = target
    ? [
        {
          ...describeObject(target.targetId),
          kind: 'body',
          direction: convertHorizontalToVector(target),
          markerRadius: RETICLE_SIZE / 2,
        },
      ]
    : [];
  const compassSources = COMPASS_AZIMUTHS.map((azimuthDegrees): LabelSource => ({
    id: `label:${azimuthDegrees}`,
    kind: 'compass',
    text: localizer.formatDirection(azimuthDegrees, 'short'),
    direction: convertHorizontalToVector({ azimuthDegrees, altitudeDegrees: COMPASS_ALTITUDE_DEGREES }),
  }));
  const objectSources = scene.namedObjects
    .filter(({ targetId }) => targetId !== target?.targetId)
    .map(({ targetId, kind, direction }): LabelSource => ({
      ...describeObject(targetId),
      kind,
      direction,
      markerRadius: targetId === 'sun' || targetId === 'moon' ? DISC_SIZE / 2 + 2 : undefined,
    }));
  return [...targetSources, ...compassSources, ...objectSources].map((source) =>
    createLabel(source, fontScale),
  );
}
