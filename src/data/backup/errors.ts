export type BackupProblem =
  | 'foreign'
  | 'damaged'
  | 'newer'
  | 'oversized'
  | 'unsafePath'
  | 'unsupportedZip'
  | 'severalBackups'
  | 'noSpace'
  | 'cancelled';

/** An export or import that stopped for a known cause and changed nothing. */
export class BackupError extends Error {
  constructor(
    readonly problem: BackupProblem,
    message: string,
  ) {
    super(message);
  }
}
