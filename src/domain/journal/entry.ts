import { countGraphemes } from 'unicode-segmenter/grapheme';

import { formatUtcDate } from '../time/nightDate';
import { getUtcOffsetMs } from '../time/timeZone';
import type { NightDate } from '../time/types';
import { DAY_MS } from '../time/units';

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

/** The date that a new entry starts with: last night until noon, then the coming night. */
export function getDefaultEntryDate(nowMs: number, timeZone: string): NightDate {
  return formatUtcDate(nowMs + getUtcOffsetMs(timeZone, nowMs) - DAY_MS / 2);
}

/** Counts as a reader does, so an emoji is one character. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function hasNotesOrPhotos({ notes, photoNames }: JournalContent): boolean {
  return notes.trim() !== '' || photoNames.length > 0;
}

/** Why `content` cannot be saved as an entry, or null. A draft has no such limits. */
export function findEntryProblem(content: JournalContent): EntryProblem | null {
  const { notes, placeName } = content;
  // The first test spares an import from segmenting every note.
  if (notes.length > MAX_NOTE_LENGTH && countCharacters(notes) > MAX_NOTE_LENGTH) return 'notesTooLong';
  return hasNotesOrPhotos(content) || placeName !== null ? null : 'empty';
}

/** Equal for equal content. Omits `placeId`, which deleting a place clears without an edit. */
export function getContentKey({ nightDate, placeName, notes, photoNames }: JournalContent): string {
  return JSON.stringify([nightDate, placeName, notes, photoNames]);
}

export function hasSameContent(first: JournalContent, second: JournalContent): boolean {
  return first.placeId === second.placeId && getContentKey(first) === getContentKey(second);
}
