import { encodeWav } from './wav';

test('the bytes equal those that Python’s wave module writes for the same samples', () => {
  const bytes = encodeWav(Int16Array.of(1, -2), 11_025);

  expect(Buffer.from(bytes).toString('base64')).toBe(
    'UklGRigAAABXQVZFZm10IBAAAAABAAEAESsAACJWAAACABAAZGF0YQQAAAABAP7/',
  );
});
