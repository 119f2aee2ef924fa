import type { SqlDatabase } from '@/data/sql';
import type { FilesService } from '@/services/files';
import type { Services } from '@/services/services';

/** `error` fails one step. `kill` also fails every later one, as when the process ends there. */
export type FaultKind = 'error' | 'kill';

export interface FaultInjector {
  services: Services;
  /** Fails the file or database call with index `stepIndex`, counted from now. */
  injectFault(kind: FaultKind, stepIndex: number): void;
  /** Stops failing and undoes an open transaction, as SQLite does on opening. Returns whether a step failed. */
  recover(): Promise<boolean>;
}

export async function createFaultInjector(services: Services): Promise<FaultInjector> {
  let fault: { kind: FaultKind; remainingCount: number } | null = null;

  function wrapStep<Args extends unknown[], Result>(step: (...args: Args) => Promise<Result>) {
    return async (...args: Args) => {
      if (fault) {
        fault.remainingCount -= 1;
        const isDue = fault.kind === 'kill' ? fault.remainingCount < 0 : fault.remainingCount === -1;
        if (isDue) throw new Error('Injected fault');
      }
      return step(...args);
    };
  }

  const { files } = services;
  const connection = await services.databases.openUserData();
  const faultyConnection = {
    execAsync: wrapStep(connection.execAsync),
    runAsync: wrapStep(connection.runAsync),
    getAllAsync: wrapStep(connection.getAllAsync),
    getFirstAsync: wrapStep(connection.getFirstAsync),
  } as SqlDatabase;
  const faultyFiles: FilesService = {
    ...files,
    getSize: wrapStep(files.getSize),
    listNames: wrapStep(files.listNames),
    moveFile: wrapStep(files.moveFile),
    deleteFile: wrapStep(files.deleteFile),
    importFile: wrapStep(files.importFile),
    readFile: (path, task) =>
      files.readFile(path, (source) => task({ ...source, read: wrapStep(source.read) })),
    writeFile: (path, task) => files.writeFile(path, (write) => task(wrapStep(write))),
  };

  return {
    services: {
      ...services,
      files: faultyFiles,
      databases: { ...services.databases, openUserData: async () => faultyConnection },
    },
    injectFault(kind, stepIndex) {
      fault = { kind, remainingCount: stepIndex };
    },
    async recover() {
      const hasFailed = fault !== null && fault.remainingCount < 0;
      if (fault?.kind === 'kill') await connection.execAsync('ROLLBACK').catch(() => undefined);
      fault = null;
      return hasFailed;
    },
  };
}
