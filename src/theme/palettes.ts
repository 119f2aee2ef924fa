import type { Rating } from '@/domain/scoring/types';

export interface Palette {
  background: string;
  backgroundEnd: string;
  surface: string;
  /** Translucent, for panels over the star field. */
  panel: string;
  surfaceRaised: string;
  /** The fill of a selected chip, segment or calendar day. */
  selection: string;
  border: string;
  accentBorder: string;
  /** The unfilled part of a bar, ring or switch. */
  track: string;
  scrim: string;
  tabBar: string;
  text: string;
  textMuted: string;
  accent: string;
  accentBright: string;
  warning: string;
  primaryButton: readonly [string, string];
  onPrimaryButton: string;
  /** For fills and strokes. */
  score: Record<Rating, string>;
  /** The same bands with enough contrast for text. */
  scoreText: Record<Rating, string>;
  star: string;
  moonLit: string;
  moonShadow: string;
  moonlight: string;
  moonlightBand: string;
  cloud: string;
  daylight: string;
  sunset: string;
  twilight: string;
  darkness: string;
  dialGlow: string;
}

export const DEFAULT_PALETTE: Palette = {
  background: '#040915',
  backgroundEnd: '#081329',
  surface: '#0A1428',
  panel: '#101D38B3',
  surfaceRaised: '#101D38',
  selection: '#2A2A30',
  border: '#C2C9D81F',
  accentBorder: '#DDB05C66',
  track: '#1F2B47',
  scrim: '#010309C7',
  tabBar: '#050B1AE6',
  text: '#F6F2E8',
  textMuted: '#A3ACC0',
  accent: '#DDB05C',
  accentBright: '#FFF3D0',
  warning: '#F0A05A',
  primaryButton: ['#EBC678', '#D2A24A'],
  onPrimaryButton: '#0A1020',
  score: { excellent: '#FFF3D0', good: '#DDB05C', fair: '#9B8AF0', poor: '#6E7A99' },
  scoreText: { excellent: '#FFF3D0', good: '#DDB05C', fair: '#A99AF5', poor: '#C2C9D8' },
  star: '#F6F2E8',
  moonLit: '#E6EAF4',
  moonShadow: '#1B2542',
  moonlight: '#A9B2CB',
  moonlightBand: '#3A4463',
  cloud: '#56678C',
  daylight: '#C98A5A',
  sunset: '#80463F',
  twilight: '#2A2A66',
  darkness: '#9E7A38',
  dialGlow: '#17244C',
};

/** Orange-red, because pure red on black falls below 4.5:1 contrast for red-blind readers. */
const RED = '#FF5A1F';
const BLACK = '#000000';
const RED_BY_RATING = { excellent: RED, good: RED, fair: RED, poor: RED };

/** All text has one colour, so rank comes from size and weight. */
export const NIGHT_VISION_PALETTE: Palette = {
  background: BLACK,
  backgroundEnd: BLACK,
  surface: BLACK,
  panel: BLACK,
  surfaceRaised: '#1A0700',
  selection: '#1A0700',
  border: '#6A2208',
  accentBorder: RED,
  track: '#3A1203',
  scrim: '#000000D9',
  tabBar: BLACK,
  text: RED,
  textMuted: RED,
  accent: RED,
  accentBright: RED,
  warning: RED,
  primaryButton: ['#1A0700', '#1A0700'],
  onPrimaryButton: RED,
  score: { excellent: RED, good: '#D64A18', fair: '#A83812', poor: '#8A2D0C' },
  scoreText: RED_BY_RATING,
  star: '#B03C13',
  moonLit: RED,
  moonShadow: '#2A0C01',
  moonlight: '#B03C13',
  moonlightBand: '#2A0C01',
  cloud: '#8A2D0C',
  daylight: '#6A2208',
  sunset: '#521A05',
  twilight: '#240A01',
  darkness: '#8A2D0C',
  dialGlow: '#140500',
};
