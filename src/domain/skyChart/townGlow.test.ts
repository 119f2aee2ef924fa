import { openCatalog } from '@test/support/openCatalog';

import { computeTownGlow, getSectorAzimuthDegrees, listGlowSamplePoints } from './townGlow';

test('from 50 km north of Las Vegas the glow is strongest in the south', async () => {
  const catalog = await openCatalog();

  const glow = computeTownGlow(await catalog.sampleGlow(listGlowSamplePoints({ lat: 36.6, lon: -115.15 })));

  expect(getSectorAzimuthDegrees(glow.indexOf(Math.max(...glow)))).toBe(180);
  expect(glow[0]).toBeLessThan(Math.max(...glow) / 3);
});

test('outside the grid there is no glow', () => {
  const glowMags = listGlowSamplePoints({ lat: -80, lon: 0 }).map(() => null);

  expect(Math.max(...computeTownGlow(glowMags))).toBe(0);
});
