import { useEffect, useRef, useState } from 'react';

import { BackupError, type BackupProblem } from '@/data/backup/errors';
import type { TransferOptions } from '@/data/backup/progress';
import { isDiskFull } from '@/data/fileStore';
import { useServices } from '@/state/RuntimeContext';

const WAKE_LOCK_TAG = 'backup';

export type TransferProblem = Exclude<BackupProblem, 'cancelled'> | 'failed';

export type TransferState<Summary> =
  | { status: 'idle' }
  | { status: 'running'; percent: number }
  | { status: 'done'; summary: Summary }
  | { status: 'failed'; problem: TransferProblem };

export interface Transfer<Summary> {
  state: TransferState<Summary>;
  /** `task` resolves to null when the user backs out. */
  start(task: (options: TransferOptions) => Promise<Summary | null>): Promise<void>;
  cancel(): void;
}

/** The state of one export or import. Leaving the screen cancels it. */
export function useTransfer<Summary>(): Transfer<Summary> {
  const { files, display } = useServices();
  const [state, setState] = useState<TransferState<Summary>>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  // A locked phone suspends the app, which would stall a long transfer. The transfer works without the lock.
  const isRunning = state.status === 'running';
  useEffect(() => {
    if (!isRunning) return undefined;
    const acquisition = display.acquireWakeLock(WAKE_LOCK_TAG);
    acquisition.catch(() => undefined);
    return () => void acquisition.then(() => display.releaseWakeLock(WAKE_LOCK_TAG)).catch(() => undefined);
  }, [isRunning, display]);

  async function describeError(error: unknown): Promise<TransferState<Summary>> {
    if (!(error instanceof BackupError))
      return { status: 'failed', problem: (await isDiskFull(files)) ? 'noSpace' : 'failed' };
    return error.problem === 'cancelled' ? { status: 'idle' } : { status: 'failed', problem: error.problem };
  }

  return {
    state,
    cancel: () => controllerRef.current?.abort(),
    async start(task) {
      controllerRef.current = new AbortController();
      const onProgress = (percent: number): void => setState({ status: 'running', percent });
      onProgress(0);
      try {
        const summary = await task({ signal: controllerRef.current.signal, onProgress });
        setState(summary === null ? { status: 'idle' } : { status: 'done', summary });
      } catch (error) {
        setState(await describeError(error));
      }
    },
  };
}
