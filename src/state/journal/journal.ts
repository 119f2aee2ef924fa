import type { QueryClient } from '@tanstack/react-query';

import type { Database } from '@/data/database';
import {
  deleteDraft,
  deleteEntry,
  readEntries,
  readPhotoNames,
  writeDraft,
  writeEntry,
} from '@/data/journal/records';
import type { SqlDatabase } from '@/data/sql';
import { findEntryProblem, hasSameContent, type JournalContent } from '@/domain/journal/entry';
import type { Services } from '@/services/services';

import { openPhotoLibrary, type PhotoLibrary } from './photoLibrary';

/** Prefixes of the react-query keys of journal reads. */
export const JOURNAL_KEYS = {
  all: ['journal'],
  records: ['journal', 'records'],
  drafts: ['journal', 'records', 'drafts'],
  photos: ['journal', 'photos'],
} as const;

/** Each change is one transaction. Photos that it leaves unreferenced are deleted afterwards. */
export interface JournalController {
  photos: PhotoLibrary;
  saveDraft(id: string, content: JournalContent): Promise<void>;
  discardDraft(id: string): Promise<void>;
  /** Creates or replaces the entry, and removes its draft. */
  saveEntry(id: string, content: JournalContent): Promise<void>;
  /** Removes the entry and its draft. */
  deleteEntry(id: string): Promise<void>;
}

export function createJournal(
  database: Database,
  services: Pick<Services, 'clock' | 'files' | 'photos' | 'system'>,
  queryClient: QueryClient,
): JournalController {
  const photos = openPhotoLibrary(database, services);
  const getTimestamp = (): string => new Date(services.clock.getNowMs()).toISOString();

  async function commitChange(
    id: string,
    queryKey: readonly string[],
    change: (transaction: SqlDatabase) => Promise<void>,
  ): Promise<void> {
    const releasedNames = await database.runTransaction(async (transaction) => {
      const previousNames = await readPhotoNames(transaction, id);
      await change(transaction);
      const currentNames = await readPhotoNames(transaction, id);
      return [...previousNames].filter((name) => !currentNames.has(name));
    });
    photos.releasePhotos(releasedNames);
    void queryClient.invalidateQueries({ queryKey });
  }

  return {
    photos,

    saveDraft: (id, content) =>
      commitChange(id, JOURNAL_KEYS.drafts, (transaction) =>
        writeDraft(transaction, { ...content, id, updatedAt: getTimestamp() }),
      ),

    discardDraft: (id) =>
      commitChange(id, JOURNAL_KEYS.drafts, (transaction) => deleteDraft(transaction, id)),

    saveEntry: (id, content) =>
      commitChange(id, JOURNAL_KEYS.records, async (transaction) => {
        const problem = findEntryProblem(content);
        if (problem) throw new RangeError(`content of entry ${id} is invalid: ${problem}`);
        await deleteDraft(transaction, id);
        const [stored] = await readEntries(transaction, id);
        if (stored && hasSameContent(stored, content)) return;
        const updatedAt = getTimestamp();
        await writeEntry(transaction, {
          ...content,
          id,
          updatedAt,
          createdAt: stored?.createdAt ?? updatedAt,
          revisionIds: [...(stored?.revisionIds ?? []), services.system.createId()],
        });
      }),

    deleteEntry: (id) =>
      commitChange(id, JOURNAL_KEYS.records, async (transaction) => {
        await deleteDraft(transaction, id);
        await deleteEntry(transaction, id);
      }),
  };
}
