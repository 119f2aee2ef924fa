import { compareDarkestFirst } from './ranking';

test('sorts by total, then glow, then distance', () => {
  const expected = [
    { score: { total: 90 }, place: { glowMag: 21 }, distanceKm: 140 },
    { score: { total: 80 }, place: { glowMag: 22 }, distanceKm: 120 },
    { score: { total: 80 }, place: { glowMag: 21 }, distanceKm: 10 },
    { score: { total: 80 }, place: { glowMag: 21 }, distanceKm: 20 },
  ];
  expect([...expected].reverse().sort(compareDarkestFirst)).toEqual(expected);
});
