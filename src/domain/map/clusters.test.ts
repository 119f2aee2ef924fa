import { openCatalog } from '@test/support/openCatalog';

import { createPlaceIndex, removePlace } from './clusters';
import { projectToWorld } from './mercator';
import type { Place } from '../place';

async function openIndex() {
  const parks = await (await openCatalog()).listParks();
  return { parks, index: createPlaceIndex(parks) };
}

test.each([2, 5, 10])('at zoom %i every park is in exactly one cluster', async (zoom) => {
  const { parks, index } = await openIndex();
  const side = 256 * 2 ** zoom;

  const clusters = index.findClusters({ x: 0.5, y: 0.5, zoom }, { width: side, height: side });

  const clusteredIds = clusters.flatMap(({ places }) => places.map(({ id }) => id));
  expect(clusteredIds.sort()).toEqual(parks.map(({ id }) => id).sort());
});

test('a view across the date line has the parks on both sides', async () => {
  const { index } = await openIndex();

  const clusters = index.findClusters(
    { ...projectToWorld({ lat: -18, lon: -179 }), zoom: 4 },
    { width: 390, height: 400 },
  );

  const countryCodes = clusters.flatMap(({ places }) => places.map(({ countryCode }) => countryCode));
  expect(countryCodes).toEqual(expect.arrayContaining(['FJ', 'TO']));
});

test('removing one of two clustered places leaves the other at its own position', async () => {
  const [removed, kept] = (await openIndex()).parks as [Place, Place];
  const cluster = { id: removed.id, point: { x: 0, y: 0 }, places: [removed, kept] };

  expect(removePlace([cluster], removed.id)).toEqual([
    { id: kept.id, point: projectToWorld(kept), places: [kept] },
  ]);
});
