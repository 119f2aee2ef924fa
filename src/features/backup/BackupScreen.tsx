import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { BackBar } from '@/components/screen/BackBar';
import { Screen } from '@/components/screen/Screen';
import { ScreenTitle } from '@/components/screen/ScreenTitle';
import { Text } from '@/components/Text';
import type { ExportSummary } from '@/data/backup/exportArchive';
import type { ImportSummary } from '@/data/backup/importArchive';
import { exportBackup, importBackup } from '@/state/journal/backup';
import { useLocalizer, useRuntime } from '@/state/RuntimeContext';

import { TransferPanel } from './TransferPanel';
import { describeExportState, describeImportState } from './transferText';
import { useTransfer } from './useTransfer';

export function BackupScreen(): ReactElement {
  const runtime = useRuntime();
  const localizer = useLocalizer();
  const { t } = localizer;
  const exporting = useTransfer<ExportSummary>();
  const importing = useTransfer<ImportSummary>();
  const isRunning = exporting.state.status === 'running' || importing.state.status === 'running';
  const startExport = (includesPhotos: boolean): void =>
    void exporting.start((options) => exportBackup(runtime, { ...options, includesPhotos }));

  return (
    <Screen header={<BackBar />}>
      <ScreenTitle title={t('backup.title')} />
      <Text tone="textMuted">{t('backup.intro')}</Text>
      <TransferPanel
        kind="export"
        transfer={exporting}
        outcomeLines={describeExportState(localizer, exporting.state)}
        isDisabled={isRunning}
        onStart={() => startExport(true)}
      >
        {exporting.state.status === 'failed' && (
          <Button
            variant="secondary"
            label={t('backup.export.withoutPhotos')}
            disabled={isRunning}
            onPress={() => startExport(false)}
          />
        )}
      </TransferPanel>
      <TransferPanel
        kind="import"
        transfer={importing}
        outcomeLines={describeImportState(localizer, importing.state)}
        isDisabled={isRunning}
        onStart={() => void importing.start((options) => importBackup(runtime, options))}
      />
    </Screen>
  );
}
