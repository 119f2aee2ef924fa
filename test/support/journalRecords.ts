import type { JournalContent, JournalEntry } from '@/domain/journal/entry';

export function createContent(fields: Partial<JournalContent> = {}): JournalContent {
  return {
    nightDate: '2027-04-08',
    placeId: null,
    placeName: null,
    notes: 'Saturn',
    photoNames: [],
    ...fields,
  };
}

export function createEntry(id: string, fields: Partial<JournalEntry> = {}): JournalEntry {
  const timestamp = '2027-04-09T06:00:00.000Z';
  return { ...createContent(), id, createdAt: timestamp, updatedAt: timestamp, revisionIds: [id], ...fields };
}
