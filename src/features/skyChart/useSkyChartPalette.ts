import {
  DEFAULT_CHART_PALETTE,
  NIGHT_VISION_CHART_PALETTE,
  type SkyChartPalette,
} from '@/theme/skyChartPalette';
import { useTheme } from '@/theme/theme';

export function useSkyChartPalette(): SkyChartPalette {
  return useTheme().isNightVision ? NIGHT_VISION_CHART_PALETTE : DEFAULT_CHART_PALETTE;
}
