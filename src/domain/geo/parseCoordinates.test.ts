import fc from 'fast-check';

import { coordinatesArbitrary, PROPERTY_OPTIONS } from '@test/support/arbitraries';

import type { Language } from '../language';
import { parseCoordinates } from './parseCoordinates';

function expectPosition(text: string, lat: number, lon: number, language: Language = 'en') {
  expect(parseCoordinates(text, language)).toEqual({
    coordinates: { lat: expect.closeTo(lat, 3), lon: expect.closeTo(lon, 3) },
  });
}

test.each([
  ['44.4287, -110.5885', 44.4287, -110.5885],
  ['  (44.4287,-110.5885)\n', 44.4287, -110.5885],
  ['44.4287\t-110.5885', 44.4287, -110.5885],
  ['44.4287 / -110.5885.', 44.4287, -110.5885],
  ['44.4287, −110.5885', 44.4287, -110.5885],
  ['44.4287, –110.5885', 44.4287, -110.5885],
  ['\u200e44.4287,\u00a0-110.5885', 44.4287, -110.5885],
  ['３５．６８１２，１３９．７６７１', 35.6812, 139.7671],
  ['４４．４２８７、ー１１０．５８８５', 44.4287, -110.5885],
  ['48,137 11,575', 48.137, 11.575],
  ['48,137\n11,575', 48.137, 11.575],
  ['48,137; 11,575', 48.137, 11.575],
  ['48,137, 11,575', 48.137, 11.575],
  ['48,137,11,575', 48.137, 11.575],
  ['44.25, 110.35', 44.25, 110.35],
  ['44.5 110.5', 44.5, 110.5],
  ['44, -110', 44, -110],
  ['48 11', 48, 11],
  ['0, 0', 0, 0],
  ['-90, 180', -90, 180],
  ['44.4287° N, 110.5885° W', 44.4287, -110.5885],
  ['n44.4287 w110.5885', 44.4287, -110.5885],
  ['110.5885W 44.4287N', 44.4287, -110.5885],
  ['43.53 South, 172.63 East', -43.53, 172.63],
  ['-43.53 S, 172.63 E', -43.53, 172.63],
  ['Lat: 44.4287, Long: -110.5885', 44.4287, -110.5885],
  ['lng=-110.5885 lat=44.4287', 44.4287, -110.5885],
  [`44°25'43"N 110°35'19"W`, 44.4286, -110.5886],
  [`44°25'43.0"N 110°35'18.6"W`, 44.4286, -110.5885],
  ['44° 25′ 43″ N, 110° 35′ 19″ W', 44.4286, -110.5886],
  ['44º25’43”N 110º35’19”W', 44.4286, -110.5886],
  [`44°25'43''N 110°35'19''W`, 44.4286, -110.5886],
  ['44 25 43 N 110 35 19 W', 44.4286, -110.5886],
  ['44:25:43, -110:35:19', 44.4286, -110.5886],
  ['N 44° 25.722 W 110° 35.310', 44.4287, -110.5885],
  [`44°25'N 110°35'19"W`, 44.4167, -110.5886],
  [`51°28'40", -0°00'05"`, 51.4778, -0.0014],
  ['北緯35度41分22秒 東経139度41分30秒', 35.6894, 139.6917],
])('reads %j', (text, lat, lon) => expectPosition(text, lat, lon));

test.each([
  'https://www.google.com/maps/@44.4287,-110.5885,12z',
  'https://www.google.com/maps/place/Lake/@44.1,-110.1,12z/data=!4m6!3d44.4287!4d-110.5885!16z',
  'https://www.google.com/maps/search/?api=1&query=44.4287%2C-110.5885',
  'Dropped pin https://maps.google.com/?q=44.4287,+-110.5885',
  'https://maps.apple.com/?ll=44.4287,-110.5885&q=Lake',
  'https://maps.apple.com/place?coordinate=44.4287,-110.5885',
  'https://www.openstreetmap.org/#map=12/44.4287/-110.5885',
  'openstreetmap.org/?mlat=44.4287&mlon=-110.5885#map=5/40.0/-100.0',
  'geo:44.4287,-110.5885;u=35',
  'geo:0,0?q=44.4287,-110.5885(Lake)',
])('reads the link %s', (link) => expectPosition(link, 44.4287, -110.5885));

test('"O" is east in German and west in Spanish', () => {
  expectPosition('48° 8′ N, 11° 35′ O', 48.1333, 11.5833, 'de');
  expectPosition('40°25′N 3°42′O', 40.4167, -3.7, 'es');
});

test.each([
  ['', 'empty'],
  [' \n', 'empty'],
  ['44.4287', 'incomplete'],
  [`44°25'43"N`, 'incomplete'],
  ['48,137', 'ambiguous'],
  ['48,137,11', 'ambiguous'],
  ['44.5 N 110.5', 'ambiguous'],
  ['Yellowstone', 'unreadable'],
  ['44.4, -110.5, 2400', 'unreadable'],
  ['1e1, 2e1', 'unreadable'],
  [`44.5°N 110°35'W`, 'unreadable'],
  ['1 '.repeat(100_000), 'unreadable'],
  ['https://maps.app.goo.gl/AbCdEf123', 'linkWithoutCoordinates'],
  ['geo:0,0?q=Old+Faithful', 'linkWithoutCoordinates'],
  ['-110.5885, 44.4287', 'latitudeRange'],
  [`90°00'01"N 10°00'00"E`, 'latitudeRange'],
  ['44.4287, 249.4115', 'longitudeRange'],
  [`44°75'N 110°35'W`, 'minutesRange'],
  ['44.4N, 45.1S', 'sameAxis'],
  ['-44.4N, 110.5W', 'signConflict'],
  ['48.1 N, 11.5 O', 'ambiguousLetter'],
])('refusal %# names its cause', (text, problem) => {
  expect(parseCoordinates(text, 'en')).toEqual({ problem });
});

test('decimal degrees survive every decimal mark, separator, minus sign and digit width', () => {
  const styleArbitrary = fc.record({
    decimalMark: fc.constantFrom('.', ','),
    separator: fc.constantFrom(',', ', ', ';', ' ; ', ' ', '\n', '/'),
    minusSign: fc.constantFrom('-', '−', '–'),
    zeroCode: fc.constantFrom(0x30, 0xff10),
  });
  fc.assert(
    fc.property(coordinatesArbitrary, styleArbitrary, ({ lat, lon }, style) => {
      const formatDegrees = (degrees: number) =>
        degrees
          .toFixed(3)
          .replace('.', style.decimalMark)
          .replace('-', style.minusSign)
          .replace(/\d/g, (digit) => String.fromCharCode(style.zeroCode + Number(digit)));

      const result = parseCoordinates(formatDegrees(lat) + style.separator + formatDegrees(lon), 'en');

      expect(result).toEqual({ coordinates: { lat, lon } });
    }),
    PROPERTY_OPTIONS,
  );
});

test('degrees, minutes and seconds are read in either order', () => {
  const createAngleArbitrary = (maxDegrees: number, letters: string) =>
    fc
      .tuple(fc.nat(maxDegrees - 1), fc.nat(59), fc.nat(599), fc.constantFrom(...letters))
      .map(([degrees, minutes, tenths, letter]) => ({
        text: `${degrees}°${String(minutes).padStart(2, '0')}'${(tenths / 10).toFixed(1)}"${letter}`,
        value: (letter === letters[0] ? 1 : -1) * (degrees + minutes / 60 + tenths / 36_000),
      }));
  fc.assert(
    fc.property(createAngleArbitrary(90, 'NS'), createAngleArbitrary(180, 'EW'), (lat, lon) => {
      expectPosition(`${lat.text} ${lon.text}`, lat.value, lon.value);
      expectPosition(`${lon.text}, ${lat.text}`, lat.value, lon.value);
    }),
    PROPERTY_OPTIONS,
  );
});

test('arbitrary text yields a problem or a position within range', () => {
  const tokenArbitrary = fc.oneof(fc.nat(200).map(String), fc.constantFrom(...`.,; -°'"NSEW`));
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(tokenArbitrary, { maxLength: 9 }).map((tokens) => tokens.join('')),
  );
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const result = parseCoordinates(text, 'en');
      return (
        'problem' in result ||
        (Math.abs(result.coordinates.lat) <= 90 && Math.abs(result.coordinates.lon) <= 180)
      );
    }),
    { ...PROPERTY_OPTIONS, numRuns: 5_000 },
  );
});
