import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { getVisibleBounds } from '@/domain/map/camera';
import { projectToWorld } from '@/domain/map/mercator';
import { openCatalog } from '@test/support/openCatalog';

import { listLabelledTownIds, listOutlineTiles } from './mapLayers';

const SIZE = { width: 390, height: 788 };
const MAX_DATA_BYTES = 12_000_000;
const LAS_VEGAS = projectToWorld({ lat: 36.17, lon: -115.14 });

test.each([2, 3, 4, 5, 7, 10])(
  'at zoom %i an outline tile shows its own part of the bundled tile',
  (zoom) => {
    const bounds = getVisibleBounds({ ...LAS_VEGAS, zoom }, { width: 1, height: 1 });

    const [tile] = listOutlineTiles(bounds, zoom);

    const { x, side } = tile!.viewBox;
    const pathX = (LAS_VEGAS.x * (zoom < 5 ? 2 : 16) * 2048) % 2048;
    expect(pathX).toBeGreaterThanOrEqual(x);
    expect(pathX).toBeLessThan(x + side);
  },
);

test('a repeat of the world has the same outlines', () => {
  const listViews = (x: number) =>
    listOutlineTiles(getVisibleBounds({ x, y: LAS_VEGAS.y, zoom: 6 }, SIZE), 6).map(({ paths, viewBox }) => ({
      paths,
      viewBox,
    }));

  expect(listViews(LAS_VEGAS.x - 1)).toEqual(listViews(LAS_VEGAS.x));
});

test('the labels name the largest towns of the catalog in view', async () => {
  const catalog = await openCatalog();

  const towns = await catalog.getPlaces(listLabelledTownIds({ ...LAS_VEGAS, zoom: 6 }, SIZE));

  expect(towns.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['Las Vegas', 'Los Angeles', 'Phoenix']),
  );
});

test('the bundled data stays under 12 MB', () => {
  const fileNames = readdirSync('assets/data', { recursive: true, encoding: 'utf8' });

  const byteCount = fileNames.reduce((sum, name) => sum + statSync(path.join('assets/data', name)).size, 0);

  expect(byteCount).toBeLessThan(MAX_DATA_BYTES);
});
