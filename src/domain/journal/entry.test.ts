import { createContent } from '@test/support/journalRecords';

import { findEntryProblem, getDefaultEntryDate } from './entry';

test.each([
  ['5,000 letters', { notes: 'a'.repeat(5_000) }, null],
  ['5,000 emoji', { notes: '👩‍🚀'.repeat(5_000) }, null],
  ['5,001 letters', { notes: 'a'.repeat(5_001) }, 'notesTooLong'],
  ['only spaces', { notes: ' \n' }, 'empty'],
  ['only a photo', { notes: '', photoNames: ['a.jpeg'] }, null],
  ['only a place', { notes: '', placeName: 'Zion' }, null],
])('the problem of an entry with %s', (_description, fields, expected) => {
  expect(findEntryProblem(createContent(fields))).toBe(expected);
});

test.each([
  ['2027-01-09T08:00:00Z', 'America/Denver', '2027-01-08'],
  ['2027-01-09T18:59:00Z', 'America/Denver', '2027-01-08'],
  ['2027-01-09T19:00:00Z', 'America/Denver', '2027-01-09'],
  ['2027-01-08T23:00:00Z', 'Pacific/Chatham', '2027-01-09'],
])('at %s in %s a new entry is dated %s', (now, timeZone, expected) => {
  expect(getDefaultEntryDate(Date.parse(now), timeZone)).toBe(expected);
});
