import type { HorizontalPosition } from '@/domain/sky/coordinates';
import type { Guidance } from '@/domain/skyChart/guidance';
import { isAboveHorizon } from '@/domain/skyChart/targetList';
import type { Localizer } from '@/i18n/localizer';

/** "South-southeast · 23° up", or "Below the horizon". */
export function describePosition(
  { t, formatDirection, formatNumber }: Localizer,
  position: HorizontalPosition,
): string {
  if (!isAboveHorizon(position)) return t('skyChart.belowHorizon');
  const text = t('skyChart.position', {
    direction: formatDirection(position.azimuthDegrees, 'long'),
    degrees: formatNumber(position.altitudeDegrees),
  });
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function describeGuidance({ t }: Localizer, guidance: Guidance, targetName: string): string {
  return guidance.instruction === 'arrived'
    ? t('skyChart.guidance.arrived', { name: targetName })
    : t(`skyChart.guidance.${guidance.instruction}`, { count: guidance.degrees });
}
