import { getContentKey, type JournalContent, type JournalDraft, type JournalEntry } from './entry';

export interface JournalRecords {
  entries: JournalEntry[];
  drafts: JournalDraft[];
}

/** The records to write. A merge deletes nothing. */
export interface JournalMerge extends JournalRecords {
  /** How many of `entries` replace an earlier revision. */
  updatedCount: number;
  /** How many of `entries` are added beside another version of the same entry. */
  conflictCount: number;
}

const getLastRevisionId = (entry: JournalEntry): string | undefined => entry.revisionIds.at(-1);

function mergeEntries(
  local: JournalRecords,
  incomingEntries: JournalEntry[],
  createId: () => string,
): Omit<JournalMerge, 'drafts'> {
  const knownRevisionIds = new Set<string | undefined>(local.entries.flatMap((entry) => entry.revisionIds));
  const usedIds = new Set([...local.entries, ...local.drafts].map(({ id }) => id));
  const draftIds = new Set(local.drafts.map(({ id }) => id));
  // An entry with a draft is never replaced, because saving that draft would overwrite the imported text.
  const replaceableByRevisionId = new Map(
    local.entries.filter(({ id }) => !draftIds.has(id)).map((entry) => [getLastRevisionId(entry), entry]),
  );
  const merge = { entries: [] as JournalEntry[], updatedCount: 0, conflictCount: 0 };

  for (const incoming of incomingEntries) {
    if (knownRevisionIds.has(getLastRevisionId(incoming))) continue;
    const ancestor = incoming.revisionIds.map((id) => replaceableByRevisionId.get(id)).findLast(Boolean);
    if (ancestor) {
      replaceableByRevisionId.delete(getLastRevisionId(ancestor));
      merge.entries.push({ ...incoming, id: ancestor.id });
      merge.updatedCount += 1;
    } else {
      merge.entries.push({ ...incoming, id: usedIds.has(incoming.id) ? createId() : incoming.id });
      if (knownRevisionIds.has(incoming.revisionIds[0])) merge.conflictCount += 1;
    }
  }
  return merge;
}

function includesContent(container: JournalContent, content: JournalContent): boolean {
  return (
    container.notes.includes(content.notes) &&
    content.photoNames.every((name) => container.photoNames.includes(name))
  );
}

function mergeDrafts(
  local: JournalRecords,
  incoming: JournalRecords,
  createId: () => string,
): JournalDraft[] {
  const localDraftKeys = new Set(local.drafts.map(getContentKey));
  const draftIds = new Set(local.drafts.map(({ id }) => id));

  /** The id that `draft` can keep editing under: its entry's, if that is at the same revision here. */
  function findTargetId(draft: JournalDraft): string | undefined {
    const base = incoming.entries.find(({ id }) => id === draft.id);
    if (!base) return local.entries.some(({ id }) => id === draft.id) ? undefined : draft.id;
    return local.entries.find((entry) => getLastRevisionId(entry) === getLastRevisionId(base))?.id;
  }

  return incoming.drafts.flatMap((draft) => {
    if (localDraftKeys.has(getContentKey(draft))) return [];
    const targetId = findTargetId(draft);
    if (targetId !== undefined && !draftIds.has(targetId)) {
      draftIds.add(targetId);
      return { ...draft, id: targetId };
    }
    const isSuperseded = [...local.entries, ...local.drafts].some(
      (record) => (record.id === draft.id || record.id === targetId) && includesContent(record, draft),
    );
    return isSuperseded ? [] : { ...draft, id: createId() };
  });
}

/**
 * Plans an import. A known revision is skipped, a later revision replaces its ancestor, and an entry that was
 * edited on both sides is kept twice.
 */
export function mergeJournals(
  local: JournalRecords,
  incoming: JournalRecords,
  createId: () => string,
): JournalMerge {
  const merge = mergeEntries(local, incoming.entries, createId);
  const mergedEntries = new Map([...local.entries, ...merge.entries].map((entry) => [entry.id, entry]));
  return {
    ...merge,
    drafts: mergeDrafts({ entries: [...mergedEntries.values()], drafts: local.drafts }, incoming, createId),
  };
}
