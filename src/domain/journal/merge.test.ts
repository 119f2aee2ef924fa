import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/support/arbitraries';
import { createEntry } from '@test/support/journalRecords';

import type { JournalDraft, JournalEntry } from './entry';
import { type JournalRecords, mergeJournals } from './merge';

let idCount = 0;
const createId = () => `id-${(idCount += 1)}`;

const createJournal = (entries: JournalEntry[], drafts: JournalDraft[] = []) => ({ entries, drafts });
const listNotes = (records: JournalDraft[]) => records.map(({ notes }) => notes).sort();
const editEntry = (entry: JournalEntry, notes: string) => ({
  ...entry,
  notes,
  revisionIds: [...entry.revisionIds, createId()],
});

function upsertRecords<Item extends JournalDraft>(records: Item[], changes: Item[]) {
  return [...new Map([...records, ...changes].map((record) => [record.id, record])).values()];
}

function applyMerge(local: JournalRecords, incoming: JournalRecords): JournalRecords {
  const { entries, drafts } = mergeJournals(local, incoming, createId);
  return createJournal(upsertRecords(local.entries, entries), upsertRecords(local.drafts, drafts));
}

const original = createEntry('a', { notes: 'original' });
const editedHere = editEntry(original, 'edited here');
const editedThere = editEntry(original, 'edited there');

test('an older revision does not undo a local edit', () => {
  expect(applyMerge(createJournal([editedHere]), createJournal([original])).entries).toEqual([editedHere]);
});

test('a later revision replaces its ancestor, even with an earlier timestamp', () => {
  const incoming = { ...editedThere, updatedAt: '2020-01-01T00:00:00.000Z' };

  expect(applyMerge(createJournal([original]), createJournal([incoming])).entries).toEqual([incoming]);
});

test('an entry edited on both phones keeps both texts and counts as a conflict', () => {
  const [local, incoming] = [createJournal([editedHere]), createJournal([editedThere])];

  expect(listNotes(applyMerge(local, incoming).entries)).toEqual(['edited here', 'edited there']);
  expect(mergeJournals(local, incoming, createId).conflictCount).toBe(1);
});

test('a further edit on the other phone updates the copy that a conflict created', () => {
  const local = applyMerge(createJournal([editedHere]), createJournal([editedThere]));

  const merged = applyMerge(local, createJournal([editEntry(editedThere, 'edited there again')]));

  expect(listNotes(merged.entries)).toEqual(['edited here', 'edited there again']);
});

test('an entry with a local draft is not replaced, so saving the draft overwrites no imported text', () => {
  const local = createJournal([original], [{ ...original, notes: 'draft' }]);

  expect(listNotes(applyMerge(local, createJournal([editedThere])).entries)).toEqual([
    'edited there',
    'original',
  ]);
});

test('a draft that has since been finished here does not return', () => {
  const local = createJournal([createEntry('a', { notes: 'Saturn and Titan' })]);

  expect(applyMerge(local, createJournal([], [createEntry('a', { notes: 'Saturn' })])).drafts).toEqual([]);
});

test('a draft of an entry that was edited here becomes a separate draft', () => {
  const { drafts } = applyMerge(
    createJournal([editedHere]),
    createJournal([original], [{ ...original, notes: 'draft' }]),
  );

  expect(drafts).toEqual([expect.objectContaining({ notes: 'draft', id: expect.not.stringMatching(/^a$/) })]);
});

test('different drafts of one entry are both kept', () => {
  const merged = applyMerge(
    createJournal([original], [{ ...original, notes: 'draft here' }]),
    createJournal([original], [{ ...original, notes: 'draft there' }]),
  );

  expect(listNotes(merged.drafts)).toEqual(['draft here', 'draft there']);
});

describe('for any history of edits and imports on three phones', () => {
  const historyArbitrary = fc.array(
    fc.record({
      action: fc.constantFrom('add', 'edit', 'draft', 'saveDraft', 'import', 'import'),
      phoneIndex: fc.nat(2),
      index: fc.nat(10),
    }),
    { maxLength: 40, size: 'max' },
  );
  type History = typeof historyArbitrary extends fc.Arbitrary<infer Steps> ? Steps : never;

  /** Each edit appends a unique word, so a word that no record holds was lost. */
  function replayHistory(history: History) {
    const phones: JournalRecords[] = [createJournal([]), createJournal([]), createJournal([])];
    const writtenWords: string[] = [];
    const appendWord = (notes: string) => {
      writtenWords.push(`<${createId()}>`);
      return notes + writtenWords.at(-1);
    };
    for (const { action, phoneIndex, index } of history) {
      const phone = phones[phoneIndex]!;
      const entry = phone.entries[index % phone.entries.length];
      const draft = phone.drafts.find(({ id }) => id === entry?.id);
      if (action === 'import') phones[phoneIndex] = applyMerge(phone, phones[index % phones.length]!);
      else if (action === 'add' || !entry)
        phone.entries = [...phone.entries, createEntry(createId(), { notes: appendWord('') })];
      else if (action === 'draft')
        phone.drafts = upsertRecords(phone.drafts, [{ ...entry, notes: appendWord((draft ?? entry).notes) }]);
      else {
        const { notes } = draft ?? entry;
        phone.entries = upsertRecords(phone.entries, [
          editEntry(entry, action === 'edit' ? appendWord(notes) : notes),
        ]);
        phone.drafts = phone.drafts.filter((other) => other !== draft);
      }
    }
    return { phones: phones as [JournalRecords, JournalRecords, JournalRecords], writtenWords };
  }

  test('merging all phones loses no word', () => {
    fc.assert(
      fc.property(historyArbitrary, (history) => {
        const { phones, writtenWords } = replayHistory(history);
        const { entries, drafts } = phones.reduce(applyMerge);
        const allNotes = listNotes([...entries, ...drafts]).join();
        expect(writtenWords.filter((word) => !allNotes.includes(word))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a second import of the same backup changes nothing', () => {
    fc.assert(
      fc.property(historyArbitrary, (history) => {
        const [local, incoming] = replayHistory(history).phones;
        const merged = applyMerge(local, incoming);
        expect(applyMerge(merged, incoming)).toEqual(merged);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('an import into an empty journal restores it exactly', () => {
    fc.assert(
      fc.property(historyArbitrary, (history) => {
        const [incoming] = replayHistory(history).phones;
        expect(applyMerge(createJournal([]), incoming)).toEqual(incoming);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
