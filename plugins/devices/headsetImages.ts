import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PNG } from 'pngjs';

import type { GeneratedFiles } from './xcodeFiles';
import { clamp } from '../../src/domain/clamp';
import { parseColor } from '../../src/features/headset/color';
import type { DomeColor } from '../../src/features/headset/schema';
import { DEFAULT_PALETTE } from '../../src/theme/palettes';

const WHITE = { red: 1, green: 1, blue: 1 };
const ICON_SIZE = 1024;
const TEXTURE_SIZE = 128;
const CATALOG_INFO = { author: 'xcode', version: 1 };

/** A square image of one colour. `getAlpha` receives the distance from the centre, which is 1 at an edge. */
function drawRadialImage(size: number, color: DomeColor, getAlpha: (distance: number) => number): Buffer {
  const image = new PNG({ width: size, height: size });
  const getOffset = (pixelIndex: number): number => (2 * pixelIndex + 1) / size - 1;
  for (let index = 0; index < size * size; index++) {
    const alpha = getAlpha(Math.hypot(getOffset(index % size), getOffset(Math.floor(index / size))));
    const channels = [color.red, color.green, color.blue, clamp(alpha, 0, 1)];
    image.data.set(
      channels.map((channel) => Math.round(255 * channel)),
      4 * index,
    );
  }
  return PNG.sync.write(image);
}

/** One file for each `DomeTexture`. The glow has the profile that the Milky Way's blobs were fitted with. */
export function drawDomeTextures(): GeneratedFiles {
  return {
    'disc.png': drawRadialImage(TEXTURE_SIZE, WHITE, (distance) => 2 * (1 - distance)),
    'glow.png': drawRadialImage(
      TEXTURE_SIZE,
      WHITE,
      (distance) => Math.exp(-4.5 * distance ** 2) - Math.exp(-4.5),
    ),
  };
}

/** A visionOS icon is a stack of layers, of which the last is opaque. */
export function buildIconCatalog(projectRoot: string): GeneratedFiles {
  const layers = Object.entries({
    'Front.solidimagestacklayer': readFileSync(path.join(projectRoot, 'assets/images/adaptive-icon.png')),
    'Back.solidimagestacklayer': drawRadialImage(
      ICON_SIZE,
      parseColor(DEFAULT_PALETTE.backgroundEnd),
      () => 1,
    ),
  });
  const formatContents = (contents = {}): string =>
    JSON.stringify({ ...contents, info: CATALOG_INFO }, null, 2);
  const stack = 'Assets.xcassets/AppIcon.solidimagestack';
  const files: GeneratedFiles = {
    'Assets.xcassets/Contents.json': formatContents(),
    [`${stack}/Contents.json`]: formatContents({ layers: layers.map(([filename]) => ({ filename })) }),
  };
  for (const [name, image] of layers) {
    files[`${stack}/${name}/Contents.json`] = formatContents();
    files[`${stack}/${name}/Content.imageset/image.png`] = image;
    files[`${stack}/${name}/Content.imageset/Contents.json`] = formatContents({
      images: [{ filename: 'image.png', idiom: 'vision', scale: '2x' }],
    });
  }
  return files;
}
