import { memoize } from './memoize';

test('computes each key once, also when the value is null', () => {
  const computeValue = jest.fn(() => null);
  const getValue = memoize(computeValue, 2);
  getValue('a');
  getValue('a');
  expect(computeValue).toHaveBeenCalledTimes(1);
});

test('evicts the oldest entry beyond maxSize', () => {
  const computeValue = jest.fn((key) => key);
  ['a', 'b', 'c', 'b', 'a'].forEach(memoize(computeValue, 2));
  expect(computeValue.mock.calls.flat()).toEqual(['a', 'b', 'c', 'a']);
});
