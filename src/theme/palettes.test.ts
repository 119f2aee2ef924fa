import { DEFAULT_PALETTE, NIGHT_VISION_PALETTE, type Palette } from './palettes';

/** Luminance weights of linear RGB: Rec. 709, and the same through Machado, Oliveira and Fernandes (2009) at severity 1. */
const REC_709 = [0.2126, 0.7152, 0.0722];
const VISION_MATRICES = {
  typical: [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ],
  protanopia: [
    [0.152286, 1.052583, -0.204868],
    [0.114503, 0.786281, 0.099216],
    [-0.003882, -0.048116, 1.051998],
  ],
  deuteranopia: [
    [0.367322, 0.860646, -0.227968],
    [0.280085, 0.672501, 0.047413],
    [-0.01182, 0.04294, 0.968881],
  ],
};

const multiplyVectors = (first: number[], second: number[]) =>
  first.reduce((sum, value, index) => sum + value * (second[index] ?? 0), 0);

function computeLuminance(color: string, matrix: number[][]) {
  const linear = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return multiplyVectors(
    REC_709,
    matrix.map((row) => Math.max(0, multiplyVectors(row, linear))),
  );
}

function computeContrast(first: string, second: string, matrix: number[][]) {
  const luminances = [first, second].map((color) => computeLuminance(color, matrix) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function listTextPairs(colors: Palette) {
  const texts = [
    colors.text,
    colors.textMuted,
    colors.accent,
    colors.accentBright,
    colors.warning,
    ...Object.values(colors.scoreText),
  ];
  const grounds = [
    colors.background,
    colors.backgroundEnd,
    colors.surface,
    colors.surfaceRaised,
    colors.selection,
  ];
  return [
    ...texts.flatMap((text) => grounds.map((ground) => [text, ground] as const)),
    ...colors.primaryButton.map((ground) => [colors.onPrimaryButton, ground] as const),
  ];
}

describe.each(Object.entries({ default: DEFAULT_PALETTE, nightVision: NIGHT_VISION_PALETTE }))(
  '%s palette',
  (_name, palette) => {
    test.each(Object.entries(VISION_MATRICES))(
      'text has a contrast of 4.5:1 with %s vision',
      (_vision, matrix) => {
        expect(
          listTextPairs(palette).filter(([text, ground]) => computeContrast(text, ground, matrix) < 4.5),
        ).toEqual([]);
      },
    );
  },
);
