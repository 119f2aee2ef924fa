import { createStore, type StoreApi } from 'zustand';

import { isDiskFull } from '@/data/fileStore';
import {
  hasNotesOrPhotos,
  hasSameContent,
  type JournalContent,
  MAX_PHOTO_COUNT,
} from '@/domain/journal/entry';
import { createTaskQueue } from '@/domain/taskQueue';
import type { PickedPhoto } from '@/services/photos';

import type { Runtime } from '../runtime';
import { OversizedPhotoError } from './photoLibrary';

export type PhotoProblem = 'tooMany' | 'oversized' | 'unreadable' | 'diskFull';

export interface EditorState {
  content: JournalContent;
  /** `failed` means that `content` exists only in memory. */
  draftStatus: 'none' | 'stored' | 'failed';
  isAddingPhotos: boolean;
  /** Why the last `addPhotos` left a photo out. */
  photoProblem: PhotoProblem | null;
}

export interface EditorSource {
  id: string;
  /** Null for an entry that was never saved. */
  entry: JournalContent | null;
  hasDraft: boolean;
  content: JournalContent;
}

/** The editing of one entry. `save`, `discardDraft` and `deleteEntry` reject on failure and keep the content. */
export interface EditorSession {
  store: StoreApi<EditorState>;
  /** Applies `changes` at once, and stores the draft without a delay. */
  update(changes: Partial<JournalContent>): void;
  addPhotos(): Promise<void>;
  /** Drops the photos that are still being added, so that a closed editor never overwrites a later draft. */
  cancelPhotos(): void;
  save(): Promise<void>;
  discardDraft(): Promise<void>;
  deleteEntry(): Promise<void>;
}

export function createEditorSession(
  { journal, services }: Pick<Runtime, 'journal' | 'services'>,
  { id, entry, hasDraft, content }: EditorSource,
): EditorSession {
  const store = createStore<EditorState>(() => ({
    content,
    draftStatus: hasDraft ? 'stored' : 'none',
    isAddingPhotos: false,
    photoProblem: null,
  }));
  const getContent = (): JournalContent => store.getState().content;
  const enqueueWrite = createTaskQueue();
  let isDraftWriteQueued = false;
  let photoController: AbortController | undefined;

  async function writeDraft(): Promise<void> {
    isDraftWriteQueued = false;
    const current = getContent();
    const needsDraft = entry ? !hasSameContent(entry, current) : hasNotesOrPhotos(current);
    try {
      await (needsDraft ? journal.saveDraft(id, current) : journal.discardDraft(id));
      store.setState({ draftStatus: needsDraft ? 'stored' : 'none' });
    } catch {
      store.setState({ draftStatus: 'failed' });
    }
  }

  function update(changes: Partial<JournalContent>): void {
    store.setState({ content: { ...getContent(), ...changes } });
    // Keystrokes that arrive during a write share the next one.
    if (isDraftWriteQueued) return;
    isDraftWriteQueued = true;
    void enqueueWrite(writeDraft);
  }

  async function finishWith(write: () => Promise<void>): Promise<void> {
    await enqueueWrite(write);
    store.setState({ draftStatus: 'none' });
  }

  async function reportPhotoError(error: unknown): Promise<void> {
    const storageProblem = (await isDiskFull(services.files)) ? 'diskFull' : 'unreadable';
    store.setState({ photoProblem: error instanceof OversizedPhotoError ? 'oversized' : storageProblem });
  }

  async function addPhoto(photo: PickedPhoto, signal: AbortSignal): Promise<void> {
    const name = await journal.photos.addPhoto(photo);
    if (signal.aborted) journal.photos.releasePhotos([name]);
    else update({ photoNames: [...getContent().photoNames, name] });
  }

  async function addPickedPhotos(signal: AbortSignal): Promise<void> {
    const freeCount = MAX_PHOTO_COUNT - getContent().photoNames.length;
    // Android's fallback picker ignores the limit.
    const pickedPhotos = await services.photos.pickPhotos(freeCount);
    if (pickedPhotos.length > freeCount) store.setState({ photoProblem: 'tooMany' });
    for (const photo of pickedPhotos.slice(0, freeCount)) {
      if (!signal.aborted) await addPhoto(photo, signal).catch(reportPhotoError);
    }
  }

  return {
    store,
    update,
    async addPhotos() {
      store.setState({ isAddingPhotos: true, photoProblem: null });
      photoController = new AbortController();
      await addPickedPhotos(photoController.signal).catch(reportPhotoError);
      store.setState({ isAddingPhotos: false });
    },
    cancelPhotos: () => photoController?.abort(),
    save: () => finishWith(() => journal.saveEntry(id, getContent())),
    discardDraft: () => finishWith(() => journal.discardDraft(id)),
    deleteEntry: () => finishWith(() => journal.deleteEntry(id)),
  };
}
