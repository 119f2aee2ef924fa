import { mergeJournals } from '@/domain/journal/merge';

import { readDrafts, readEntries, writeDraft, writeEntry } from '../journal/records';
import type { SqlDatabase } from '../sql';
import type { BackupData } from './format';
import { readSavedPlaces, writeSavedPlace } from '../user/savedPlaces';
import {
  DEFAULT_SETTINGS,
  type FeedSwitch,
  readSettings,
  type Settings,
  writeSettings,
} from '../user/settings';

export interface MergeSummary {
  addedEntryCount: number;
  updatedEntryCount: number;
  /** Entries that were edited on both phones. They are included in `addedEntryCount`. */
  conflictCount: number;
  draftCount: number;
  placeCount: number;
  hasChangedSettings: boolean;
}

const isEqual = (first: unknown, second: unknown): boolean =>
  JSON.stringify(first) === JSON.stringify(second);

/** A backup's value applies only where the local one is still the default, and never switches a feed on. */
function mergeSettings(local: Settings, incoming: Partial<Settings>): Settings {
  const applicable = Object.entries(incoming).filter(([key]) =>
    isEqual(local[key as keyof Settings], DEFAULT_SETTINGS[key as keyof Settings]),
  );
  const feeds = { ...local.feeds };
  for (const feed of Object.keys(feeds) as FeedSwitch[]) feeds[feed] &&= incoming.feeds?.[feed] ?? true;
  return { ...local, ...Object.fromEntries(applicable), feeds };
}

/** Adds the records of `data` to the database. A place that is saved already keeps its local values. */
export async function mergeRecords(
  transaction: SqlDatabase,
  data: BackupData,
  createId: () => string,
): Promise<MergeSummary> {
  const localSettings = await readSettings(transaction);
  const settings = mergeSettings(localSettings, data.settings);
  await writeSettings(transaction, settings);

  const localPlaceIds = new Set((await readSavedPlaces(transaction)).map(({ placeId }) => placeId));
  const newPlaces = data.savedPlaces.filter(({ placeId }) => !localPlaceIds.has(placeId));
  for (const place of newPlaces) await writeSavedPlace(transaction, place);

  const local = { entries: await readEntries(transaction), drafts: await readDrafts(transaction) };
  const { entries, drafts, updatedCount, conflictCount } = mergeJournals(local, data, createId);
  for (const entry of entries) await writeEntry(transaction, entry);
  for (const draft of drafts) await writeDraft(transaction, draft);

  return {
    addedEntryCount: entries.length - updatedCount,
    updatedEntryCount: updatedCount,
    conflictCount,
    draftCount: drafts.length,
    placeCount: newPlaces.length,
    hasChangedSettings: !isEqual(settings, localSettings),
  };
}
