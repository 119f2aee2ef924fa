import type { ExportSummary } from '@/data/backup/exportArchive';
import type { ImportSummary } from '@/data/backup/importArchive';
import { MAX_ARCHIVE_BYTES, MAX_DATA_BYTES, MAX_FILE_COUNT } from '@/data/backup/limits';
import { GIGABYTE, MEGABYTE } from '@/data/fileStore';
import { MAX_PHOTO_BYTES } from '@/data/journal/photoPaths';
import type { Localizer } from '@/i18n/localizer';

import type { TransferProblem, TransferState } from './useTransfer';

/** The smallest size that is shown, so that a small backup does not read as 0.0 MB. */
const MIN_MEGABYTES = 0.1;

function describeLimits({ t, formatNumber }: Localizer, problem: TransferProblem): string[] {
  if (problem !== 'oversized') return [];
  return [
    t('backup.limits', {
      archiveGigabytes: formatNumber(MAX_ARCHIVE_BYTES / GIGABYTE),
      fileCount: formatNumber(MAX_FILE_COUNT),
      photoMegabytes: formatNumber(MAX_PHOTO_BYTES / MEGABYTE),
      dataMegabytes: formatNumber(MAX_DATA_BYTES / MEGABYTE),
    }),
  ];
}

function describeExportProblem(localizer: Localizer, problem: TransferProblem): string[] {
  const key = problem === 'noSpace' || problem === 'oversized' ? problem : 'failed';
  return [localizer.t(`backup.export.problem.${key}`), ...describeLimits(localizer, problem)];
}

function describeImportProblem(localizer: Localizer, problem: TransferProblem): string[] {
  const { t } = localizer;
  return [
    t(`backup.import.problem.${problem}`),
    ...describeLimits(localizer, problem),
    t('backup.import.unchanged'),
  ];
}

function describeExport({ t, formatNumber }: Localizer, summary: ExportSummary): string[] {
  const { byteCount, missingPhotoCount } = summary;
  const size = t('backup.megabytes', {
    value: formatNumber(Math.max(MIN_MEGABYTES, byteCount / MEGABYTE), 1),
  });
  return [
    t('backup.export.done', { size }),
    t('backup.export.doneHint'),
    ...(missingPhotoCount > 0 ? [t('backup.export.missingPhotos', { count: missingPhotoCount })] : []),
  ];
}

function describeImport({ t }: Localizer, summary: ImportSummary): string[] {
  const counts = [
    ['addedEntries', summary.addedEntryCount],
    ['updatedEntries', summary.updatedEntryCount],
    ['conflicts', summary.conflictCount],
    ['drafts', summary.draftCount],
    ['photos', summary.photoCount],
    ['places', summary.placeCount],
  ] as const;
  const lines: string[] = counts.flatMap(([key, count]) =>
    count > 0 ? [t(`backup.import.${key}`, { count })] : [],
  );
  if (summary.hasChangedSettings) lines.push(t('backup.import.settings'));
  return lines.length === 0 ? [t('backup.import.nothingNew')] : [t('backup.import.done'), ...lines];
}

/** The lines that report a finished export, headline first. Null until then. */
export function describeExportState(
  localizer: Localizer,
  state: TransferState<ExportSummary>,
): string[] | null {
  if (state.status === 'failed') return describeExportProblem(localizer, state.problem);
  return state.status === 'done' ? describeExport(localizer, state.summary) : null;
}

/** The lines that report a finished import, headline first. Null until then. */
export function describeImportState(
  localizer: Localizer,
  state: TransferState<ImportSummary>,
): string[] | null {
  if (state.status === 'failed') return describeImportProblem(localizer, state.problem);
  return state.status === 'done' ? describeImport(localizer, state.summary) : null;
}
