import { buildTimeline } from './timeline';

const NOW_MS = 100;
const INITIAL_ENTRY = { startMs: NOW_MS, tonightIndex: 0, isNightVision: false, staleNotice: null };

it('has an entry for each rollover, and ends without a night', () => {
  const nights = [200, 300].map((rolloverMs) => ({ rolloverMs, staleNotices: [] }));

  expect(buildTimeline(nights, [], NOW_MS)).toEqual([
    INITIAL_ENTRY,
    { ...INITIAL_ENTRY, startMs: 200, tonightIndex: 1 },
    { ...INITIAL_ENTRY, startMs: 300, tonightIndex: null },
  ]);
});

it('rounds times up to whole milliseconds', () => {
  expect(buildTimeline([{ rolloverMs: 200.2, staleNotices: [] }], [], NOW_MS)[1]).toMatchObject({
    startMs: 201,
    tonightIndex: null,
  });
});

it("shows only the notice of the current night's forecast", () => {
  const nights = [
    { rolloverMs: 200, staleNotices: [] },
    { rolloverMs: 300, staleNotices: [{ startMs: 150, value: 'old' }] },
  ];

  expect(buildTimeline(nights, [], NOW_MS).map(({ startMs, staleNotice }) => [startMs, staleNotice])).toEqual(
    [
      [100, null],
      [200, 'old'],
      [300, null],
    ],
  );
});

it('has no entry for a step that changes nothing', () => {
  const steps = [50, 150].map((startMs) => ({ startMs, value: true }));

  expect(buildTimeline([], steps, NOW_MS)).toEqual([
    { ...INITIAL_ENTRY, tonightIndex: null, isNightVision: true },
  ]);
});
