import { mapInSlices } from './timeSlicer';

afterEach(() => jest.restoreAllMocks());

it('pauses each time the work has taken 8 ms, and keeps the order', async () => {
  let elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
  const events: (number | 'pause')[] = [];

  const results = await mapInSlices(
    [1, 2, 3, 4, 5],
    (item) => {
      elapsedMs += 4;
      events.push(item);
      return 10 * item;
    },
    async () => void events.push('pause'),
  );

  expect(events).toEqual([1, 2, 'pause', 3, 4, 'pause', 5]);
  expect(results).toEqual([10, 20, 30, 40, 50]);
});
