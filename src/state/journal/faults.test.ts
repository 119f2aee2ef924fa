import { getPhotoPath, getThumbnailPath } from '@/data/journal/photoPaths';
import { createFaultInjector, type FaultKind } from '@test/support/faults';
import {
  addEntry,
  createPickedPhoto,
  exportBytes,
  getFileContents,
  importBytes,
  readUserData,
  waitForCleanup,
} from '@test/support/journal';
import { createContent } from '@test/support/journalRecords';
import { createPhoneServices, openPhone } from '@test/support/phone';
import { openTestRuntime, restartTestRuntime, type TestRuntime } from '@test/support/testRuntime';

type Operation = (runtime: TestRuntime) => Promise<unknown>;

/** A saved place, an entry with two photos, and a draft that removes one of them. */
async function seedJournal(runtime: TestRuntime) {
  await runtime.saved.save(await runtime.getPlace('us-zion'));
  const photos = [Uint8Array.of(1), Uint8Array.of(2)];
  const content = await addEntry(runtime, 'entry', { photos, placeId: 'us-zion', placeName: 'Zion' });
  await runtime.journal.saveDraft('entry', {
    ...content,
    notes: 'Draft',
    photoNames: content.photoNames.slice(1),
  });
}

async function runWithFault(operation: Operation, kind: FaultKind, stepIndex: number) {
  const injector = await createFaultInjector(createPhoneServices('a'));
  const runtime = await openTestRuntime(injector.services);
  await seedJournal(runtime);
  const before = await readUserData(runtime);

  injector.injectFault(kind, stepIndex);
  const isRejected = await operation(runtime).then(
    () => false,
    () => true,
  );
  await waitForCleanup(runtime);
  const hasFailed = await injector.recover();

  const restarted = await restartTestRuntime(runtime);
  const after = await readUserData(restarted);
  return { before, after, isRejected, hasFailed, paths: [...getFileContents(restarted).keys()] };
}

let archive: Uint8Array;

beforeAll(async () => {
  const other = await openPhone('b');
  await other.settings.update({ radiusKm: 300 });
  await other.saved.save(await other.getPlace('us-deva'));
  await addEntry(other, 'other', { photos: [Uint8Array.of(3), Uint8Array.of(4)] });
  await other.journal.saveDraft('other-draft', createContent());
  archive = await exportBytes(other);
});

const OPERATIONS: Record<string, Operation> = {
  'saving a draft': ({ journal }) => journal.saveDraft('entry', createContent()),
  'saving an entry with a new photo': async ({ journal }) => {
    const name = await journal.photos.addPhoto(createPickedPhoto(Uint8Array.of(5)));
    await journal.saveEntry('entry', createContent({ photoNames: [name] }));
  },
  'deleting an entry': ({ journal }) => journal.deleteEntry('entry'),
  'deleting a place': ({ saved }) => saved.remove('us-zion'),
  exporting: (runtime) => exportBytes(runtime),
  importing: (runtime) => importBytes(runtime, archive),
};

describe.each(['error', 'kill'] as const)('with an injected %s', (kind) => {
  test.each(Object.entries(OPERATIONS))(
    'at each step, %s is rejected without a change or applied whole, and leaves no orphan file',
    async (_name, operation) => {
      const { after: completed } = await runWithFault(operation, kind, Infinity);
      let rejectionCount = 0;

      for (let stepIndex = 0, hasFailed = true; hasFailed; stepIndex++) {
        const result = await runWithFault(operation, kind, stepIndex);
        const { before, after, isRejected, paths } = result;
        const referencedPaths: string[] = [...after.entries, ...after.drafts]
          .flatMap(({ photoNames }) => photoNames)
          .flatMap((name) => [getPhotoPath(name), getThumbnailPath(name)]);

        expect({ stepIndex, ...after }).toEqual({ stepIndex, ...(isRejected ? before : completed) });
        expect(paths.filter((path) => !referencedPaths.includes(path))).toEqual([]);
        rejectionCount += Number(isRejected);
        hasFailed = result.hasFailed;
      }
      expect(rejectionCount).toBeGreaterThanOrEqual(3);
    },
  );
});
