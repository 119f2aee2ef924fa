import type { GlowTheme } from '@/data/map/mapLayers';
import { useTheme } from '@/theme/theme';

export function useGlowTheme(): GlowTheme {
  return useTheme().isNightVision ? 'nightVision' : 'default';
}
