import { DEFAULT_PALETTE, NIGHT_VISION_PALETTE } from './palettes';
import { useTheme } from './theme';

export interface MapColors {
  water: string;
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
  land: '#0C1834',
  coast: '#26365E',
  countryBorder: '#47598A',
  stateBorder: '#26365E',
  road: '#24325A',
  label: '#C2C9D8',
  onMarker: DEFAULT_PALETTE.onPrimaryButton,
};

const NIGHT_VISION_MAP_COLORS: MapColors = {
  water: '#000000',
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
