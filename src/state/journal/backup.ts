import {
  EXPORT_DIRECTORY,
  exportArchive,
  type ExportOptions,
  type ExportSummary,
} from '@/data/backup/exportArchive';
import { IMPORT_DIRECTORY, importArchive, type ImportSummary } from '@/data/backup/importArchive';
import type { TransferOptions } from '@/data/backup/progress';
import { emptyDirectory, type FilePath } from '@/data/fileStore';
import { getLocalDate } from '@/domain/time/timeZone';

import { requestNotificationPermission } from '../reminders/permission';
import type { Runtime } from '../runtime';
import { JOURNAL_KEYS } from './journal';

/** Writes a backup and opens the share sheet with it. */
export async function exportBackup(
  { database, journal, services }: Runtime,
  options: ExportOptions,
): Promise<ExportSummary> {
  const { files, clock, system } = services;
  const nowMs = clock.getNowMs();
  const localDate = getLocalDate(system.getPreferences().timeZone, nowMs);
  // A distinct name, so that saving it does not replace a complete backup of the same day.
  const suffix = options.includesPhotos ? '' : '-no-photos';
  const path: FilePath = `${EXPORT_DIRECTORY}/duskline-${localDate}${suffix}.zip`;
  const summary = await journal.photos.runExclusively(async () => {
    await emptyDirectory(files, EXPORT_DIRECTORY);
    return exportArchive({ database, files, nowMs }, path, options);
  });
  await files.shareZip(path);
  return summary;
}

async function reloadUserData({ settings, saved, origin, queryClient }: Runtime): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: JOURNAL_KEYS.all });
  await settings.reload();
  await Promise.all([saved.reload(), origin.reload()]);
}

/** A new phone has not been asked yet, and without the permission the imported reminders would never fire. */
async function enableReminders(runtime: Runtime): Promise<void> {
  const { savedPlaces } = runtime.saved.store.getState();
  if (savedPlaces.some(({ remindersOn, trip }) => remindersOn || trip !== null))
    await requestNotificationPermission(runtime);
}

/** Lets the user pick a backup, and merges it. Null when no file is picked. A rejection changes nothing. */
export async function importBackup(
  runtime: Runtime,
  options: TransferOptions,
): Promise<ImportSummary | null> {
  const { database, journal } = runtime;
  const { files, system } = runtime.services;
  const pickedUri = await files.pickFile();
  if (pickedUri === null) return null;

  const path: FilePath = `${IMPORT_DIRECTORY}/archive.zip`;
  const summary = await journal.photos.runExclusively(async () => {
    try {
      await files.importFile(pickedUri, path);
      return await importArchive({ database, files, createId: system.createId }, path, options);
    } finally {
      await emptyDirectory(files, IMPORT_DIRECTORY);
    }
  });
  journal.photos.releasePhotos(summary.unreferencedPhotoNames);
  // The import is committed, so a failed reload must not be reported as a refusal. The next start reloads.
  await reloadUserData(runtime).catch(() => undefined);
  if (summary.placeCount > 0) void Promise.allSettled([enableReminders(runtime)]);
  return summary;
}
