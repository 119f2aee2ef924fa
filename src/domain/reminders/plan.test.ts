import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/support/arbitraries';
import { createScorablePlace } from '@test/support/scoring';

import { listReminderCandidates, type ReminderSettings, selectDailyReminders } from './plan';
import { computeNightScore } from '../scoring/nightScore';
import type { ScorablePlace } from '../scoring/types';
import { addNights } from '../time/nightDate';
import { getUtcOffsetMs } from '../time/timeZone';
import { DAY_MS, HOUR_MS } from '../time/units';

const TEKAPO = createScorablePlace({ id: 'tekapo', lat: -44, lon: 170.48, timeZone: 'Pacific/Auckland' });

/** Every night totals 80, unless `totals` holds another value for the place's id. */
function planReminders(
  savedPlaces: Partial<ReminderSettings<ScorablePlace>>[],
  {
    now = '2027-04-09T09:00:00-06:00',
    deviceTimeZone = 'America/Denver',
    totals = {} as Record<string, number>,
  } = {},
) {
  const context = {
    nowMs: Date.parse(now),
    deviceTimeZone,
    getScore: (place: ScorablePlace, nightDate: string) => ({
      ...computeNightScore(place, nightDate, null),
      total: totals[place.id] ?? 80,
    }),
  };
  const defaults = { place: createScorablePlace(), remindersOn: true, threshold: 70, trip: null };
  return selectDailyReminders(
    savedPlaces.flatMap((saved) => listReminderCandidates({ ...defaults, ...saved }, context)),
  );
}

test('in the morning the first reminder is at noon today, for tonight', () => {
  expect(planReminders([{}])[0]).toMatchObject({
    timeMs: Date.parse('2027-04-09T12:00:00-06:00'),
    score: { nightDate: '2027-04-09' },
  });
});

test('from noon on, today is not scheduled again', () => {
  expect(planReminders([{}], { now: '2027-04-09T12:00:00-06:00' })[0]?.score.nightDate).toBe('2027-04-10');
});

test.each([
  [80, 14],
  [81, 0],
])('a total of 80 with threshold %i gives %i reminders', (threshold, count) => {
  expect(planReminders([{ threshold }])).toHaveLength(count);
});

test('a place with reminders off gives none', () => {
  expect(planReminders([{ remindersOn: false }])).toEqual([]);
});

test('the highest total takes the day, and counts the other places', () => {
  const reminders = planReminders([{}, { place: createScorablePlace({ id: 'best' }) }], {
    totals: { best: 95 },
  });

  expect(reminders).toHaveLength(14);
  expect(reminders[0]).toMatchObject({ place: { id: 'best' }, otherPlaceCount: 1 });
});

test('a trip takes its day, whatever its score and switch', () => {
  const trip = {
    place: createScorablePlace({ id: 'trip' }),
    remindersOn: false,
    trip: { nightDate: '2027-04-10' },
  };

  const reminders = planReminders([{}, trip], { totals: { trip: 10 } });

  expect(reminders.slice(0, 3).map(({ place }) => place.id)).toEqual(['yellowstone', 'trip', 'yellowstone']);
});

test('a trip beyond 14 days is scheduled, and a past one is not', () => {
  const reminders = planReminders(
    ['2027-04-08', '2027-08-12'].map((nightDate) => ({ remindersOn: false, trip: { nightDate } })),
  );

  expect(reminders.map(({ timeMs }) => timeMs)).toEqual([Date.parse('2027-08-12T12:00:00-06:00')]);
});

test('only the earliest 64 reminders are kept', () => {
  const trips = Array.from({ length: 70 }, (_, index) => ({
    trip: { nightDate: addNights('2027-04-09', index) },
  }));

  expect(planReminders(trips).at(-1)?.score.nightDate).toBe(addNights('2027-04-09', 63));
});

test('reminders stay at noon across a DST change', () => {
  const reminders = planReminders([{}], { now: '2027-03-13T09:00:00-07:00' });

  expect(reminders.slice(0, 2).map(({ timeMs }) => timeMs)).toEqual([
    Date.parse('2027-03-13T12:00:00-07:00'),
    Date.parse('2027-03-14T12:00:00-06:00'),
  ]);
});

test('a place across the date line is announced before its evening', () => {
  expect(planReminders([{ place: TEKAPO }])[0]).toMatchObject({
    timeMs: Date.parse('2027-04-09T12:00:00-06:00'),
    score: { nightDate: '2027-04-10' },
  });
});

test('in any device zone there is one reminder a day, at noon, before its night', () => {
  const zoneArbitrary = fc.constantFrom(
    'Pacific/Kiritimati',
    'Pacific/Chatham',
    'Asia/Kathmandu',
    'Europe/Berlin',
    'America/Denver',
    'Pacific/Pago_Pago',
  );
  fc.assert(
    fc.property(zoneArbitrary, fc.nat(365 * 24), (deviceTimeZone, hourCount) => {
      const nowMs = Date.parse('2027-01-01T00:00:00Z') + hourCount * HOUR_MS;

      const reminders = planReminders([{}, { place: TEKAPO }], {
        now: new Date(nowMs).toISOString(),
        deviceTimeZone,
      });

      expect(reminders.length).toBeGreaterThanOrEqual(13);
      expect(new Set(reminders.map(({ timeMs }) => timeMs)).size).toBe(reminders.length);
      for (const { timeMs, score } of reminders) {
        expect((timeMs + getUtcOffsetMs(deviceTimeZone, timeMs)) % DAY_MS).toBe(12 * HOUR_MS);
        expect(timeMs).toBeGreaterThan(nowMs);
        expect(timeMs).toBeLessThan(score.night.scoringWindow.startMs);
      }
    }),
    PROPERTY_OPTIONS,
  );
});
