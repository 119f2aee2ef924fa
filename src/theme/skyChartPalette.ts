import type { PlanetName } from '@/domain/sky/types';
import type { StarTint } from '@/domain/skyChart/starStyles';

import { NIGHT_VISION_PALETTE } from './palettes';

export interface SkyChartPalette {
  nightSky: string;
  twilightSky: string;
  daySky: string;
  haze: string;
  twilightGlow: string;
  townGlow: string;
  milkyWay: string;
  ground: string;
  constellationLine: string;
  horizon: string;
  sun: string;
  star: Record<StarTint, string>;
  planet: Record<PlanetName, string>;
}

/** Even the day sky is dark, so that the labels keep their contrast. */
export const DEFAULT_CHART_PALETTE: SkyChartPalette = {
  nightSky: '#03081A',
  twilightSky: '#0E1A45',
  daySky: '#17386B',
  haze: '#1F3580',
  twilightGlow: '#C9703F',
  townGlow: '#E09A55',
  milkyWay: '#C4B8E0',
  ground: '#02040A',
  constellationLine: '#DDB05C6B',
  horizon: '#DDB05CB3',
  sun: '#FFF3D0',
  star: { blue: '#D3E1FF', neutral: '#FFFBF0', orange: '#FFCB96' },
  planet: { mercury: '#E4DACB', venus: '#FFFBEA', mars: '#FF9F70', jupiter: '#FFEBC8', saturn: '#F0D596' },
};

const { text: RED, background: BLACK } = NIGHT_VISION_PALETTE;

export const NIGHT_VISION_CHART_PALETTE: SkyChartPalette = {
  nightSky: BLACK,
  twilightSky: '#0D0300',
  daySky: '#1A0700',
  haze: '#1A0700',
  twilightGlow: '#521A05',
  townGlow: '#6A2208',
  milkyWay: '#B03C13',
  ground: BLACK,
  constellationLine: '#7A280A',
  horizon: '#B03C13',
  sun: RED,
  star: { blue: RED, neutral: RED, orange: RED },
  planet: { mercury: RED, venus: RED, mars: RED, jupiter: RED, saturn: RED },
};
