import fc from 'fast-check';

import type { JournalEntry } from '@/domain/journal/entry';
import { addNights } from '@/domain/time/nightDate';
import { PROPERTY_OPTIONS } from '@test/support/arbitraries';
import { createEntry } from '@test/support/journalRecords';
import { openSqlJsDatabase } from '@test/support/sqlJsDatabase';

import { type Database, openDatabase } from '../database';
import { writeEntry } from './records';
import { type EntrySearch, PAGE_SIZE, searchEntries } from './search';
import { USER_MIGRATIONS } from '../user/migrations';

async function createJournal(entries: JournalEntry[]) {
  const database = await openDatabase(await openSqlJsDatabase(), USER_MIGRATIONS);
  await database.runTransaction(async (transaction) => {
    for (const entry of entries) await writeEntry(transaction, entry);
  });
  return database;
}

async function findIds(database: Database, search: Partial<EntrySearch>) {
  const entries = await searchEntries(database, { query: '', places: [], offset: 0, ...search });
  return entries.map(({ id }) => id);
}

const ENTRIES = [
  createEntry('zurich', { nightDate: '2025-08-12', placeName: 'Zürich', notes: 'Perseïden über der Straße' }),
  createEntry('brazil', { placeName: 'São Paulo', notes: '50% cloud, but O’Neill saw Saturn' }),
  createEntry('tokyo', { nightDate: '2026-01-01', placeId: 'spot', placeName: 'Roof', notes: '東京の空' }),
];

test.each([
  ['', ['brazil', 'tokyo', 'zurich']],
  ['zurich', ['zurich']],
  ['ZÜRICH ', ['zurich']],
  ['strasse perseiden', ['zurich']],
  ['sao paulo', ['brazil']],
  ['東京', ['tokyo']],
  ['50%', ['brazil']],
  ['%', ['brazil']],
  ['_', []],
  ["o'", ['brazil']],
  ['2025', ['zurich']],
  ['saturn zurich', []],
])('a search for "%s" finds %j', async (query, expected) => {
  expect(await findIds(await createJournal(ENTRIES), { query })).toEqual(expected);
});

test('a renamed place is found by its current name', async () => {
  const places = [{ id: 'spot', name: 'Café terrace' }];

  expect(await findIds(await createJournal(ENTRIES), { query: 'cafe 東京', places })).toEqual(['tokyo']);
});

test('consecutive pages hold each entry once, also within one night', async () => {
  const entries = Array.from({ length: PAGE_SIZE + 30 }, (_, index) =>
    createEntry(`entry-${index}`, { nightDate: addNights('2027-01-01', index % 3) }),
  );
  const database = await createJournal(entries);

  const ids = [...(await findIds(database, {})), ...(await findIds(database, { offset: PAGE_SIZE }))];

  expect(ids.sort()).toEqual(entries.map(({ id }) => id).sort());
});

test('any note is found by its own text', async () => {
  const database = await createJournal([]);
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 2_000, size: 'medium' }), async (notes) => {
      await database.runTransaction((transaction) => writeEntry(transaction, createEntry('a', { notes })));
      expect(await findIds(database, { query: notes })).toEqual(['a']);
    }),
    PROPERTY_OPTIONS,
  );
});
