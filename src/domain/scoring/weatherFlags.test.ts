import { getWeatherFlag } from './weatherFlags';

test.each([
  [null, [null, 0, 3, 100]],
  ['fog', [45, 48]],
  ['rain', [51, 57, 61, 67, 80, 82]],
  ['snow', [71, 77, 85, 86]],
  ['storm', [95, 96, 99]],
])('the flag is %s for the WMO codes %j', (expected, codes) => {
  expect(new Set(codes.map(getWeatherFlag))).toEqual(new Set([expected]));
});
