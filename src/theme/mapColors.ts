import { DEFAULT_PALETTE, NIGHT_VISION_PALETTE } from './palettes';
import { useTheme } from './theme';

export interface MapColors {
  water: string;
  /** Translucent. Over `land` it gives about the colour of `water`. */
  waterOverlay: string;
  land: string;
  coast: string;
  countryBorder: string;
  stateBorder: string;
  road: string;
  label: string;
  /** The number on a filled marker. */
  onMarker: string;
}

const DEFAULT_MAP_COLORS: MapColors = {
  water: '#030814',
  waterOverlay: '#000209BF',
  land: '#0C1834',
  coast: '#33456F',
  countryBorder: '#6676A3',
  stateBorder: '#33456F',
  road: '#24325A',
  label: '#C2C9D8',
  onMarker: DEFAULT_PALETTE.onPrimaryButton,
};

const NIGHT_VISION_MAP_COLORS: MapColors = {
  water: '#000000',
  waterOverlay: '#000000D9',
  land: '#140500',
  coast: '#521A05',
  countryBorder: '#8A2D0C',
  stateBorder: '#3A1203',
  road: '#3A1203',
  label: NIGHT_VISION_PALETTE.text,
  onMarker: '#000000',
};

export function useMapColors(): MapColors {
  return useTheme().isNightVision ? NIGHT_VISION_MAP_COLORS : DEFAULT_MAP_COLORS;
}
