import type { WriteBytes } from '../fileStore';
import { BackupError } from './errors';

export interface TransferOptions {
  /** Receives each new whole percentage. */
  onProgress?(percent: number): void;
  /** Stops the transfer at its next chunk. */
  signal?: Pick<AbortSignal, 'aborted'>;
}

export function checkNotCancelled({ signal }: TransferOptions): void {
  if (signal?.aborted) throw new BackupError('cancelled', 'signal was aborted');
}

/** Returns a function that wraps writers, so that their combined output is reported as a share of `totalBytes`. */
export function createProgressTracker(
  totalBytes: number,
  options: TransferOptions,
): (write: WriteBytes) => WriteBytes {
  let writtenBytes = 0;
  let reportedPercent = 0;
  return (write) => async (bytes) => {
    checkNotCancelled(options);
    await write(bytes);
    writtenBytes += bytes.length;
    const percent = Math.min(100, Math.floor((100 * writtenBytes) / totalBytes));
    if (percent > reportedPercent) {
      reportedPercent = percent;
      options.onProgress?.(percent);
    }
  };
}
