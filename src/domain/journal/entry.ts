import type { NightDate } from '../time/types';

export const MAX_NOTE_LENGTH = 5_000;
export const MAX_PHOTO_COUNT = 10;
export const MIN_JOURNAL_DATE: NightDate = '1900-01-01';
export const MAX_JOURNAL_DATE: NightDate = '2099-12-31';

/** The fields that the user edits. */
export interface JournalContent {
  nightDate: NightDate;
  placeId: string | null;
  /** The name when the place was chosen. It remains after `placeId` is cleared. */
  placeName: string | null;
  notes: string;
  /** File names in the photo directory. Never absolute: iOS moves the app's container on update. */
  photoNames: string[];
}

/** Unsaved changes. `id` is that of the entry which saving creates or replaces. */
export interface JournalDraft extends JournalContent {
  id: string;
  updatedAt: string;
}

export interface JournalEntry extends JournalDraft {
  createdAt: string;
  /** One random id per save, oldest first. An import compares these instead of the two phones' clocks. */
  revisionIds: string[];
}

export type EntryProblem = 'empty' | 'notesTooLong';

/** Counts code points, so that an emoji is not counted as two UTF-16 units. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Why `content` cannot be saved as an entry, or null. A draft has no such limits. */
export function findEntryProblem({ notes, photoNames, placeName }: JournalContent): EntryProblem | null {
  if (countCharacters(notes) > MAX_NOTE_LENGTH) return 'notesTooLong';
  return notes.trim() === '' && photoNames.length === 0 && placeName === null ? 'empty' : null;
}

/** Equal for equal content. Omits `placeId`, which deleting a place clears without an edit. */
export function getContentKey({ nightDate, placeName, notes, photoNames }: JournalContent): string {
  return JSON.stringify([nightDate, placeName, notes, photoNames]);
}

export function hasSameContent(first: JournalContent, second: JournalContent): boolean {
  return first.placeId === second.placeId && getContentKey(first) === getContentKey(second);
}
