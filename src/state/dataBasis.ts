import { dataManifest } from '@/data/catalog/manifest';
import type { Place } from '@/domain/place';
import type { Localizer } from '@/i18n/localizer';

/** Says what the sky glow of `place` rests on, as the data manifest records it. */
export function describeGlowBasis({ t }: Localizer, place: Place): string {
  const { basis, period } = dataManifest.datasets.glow;
  return place.isGlowAssumed ? t('night.basis.glowAssumed') : t(`night.basis.${basis}`, { period });
}

/** Says what usual clouds rest on, as the data manifest records it. */
export function describeUsualCloudBasis({ t }: Localizer): string {
  const { basis, period } = dataManifest.datasets.clouds;
  return t(`night.basis.${basis}`, { period });
}
