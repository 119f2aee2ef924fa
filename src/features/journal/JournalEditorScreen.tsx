import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { BackBar } from '@/components/screen/BackBar';
import { Screen } from '@/components/screen/Screen';
import { NightVisionScope } from '@/components/screen/ThemeProvider';
import { Skeleton } from '@/components/Skeleton';
import { readDrafts, readEntries } from '@/data/journal/records';
import { getDefaultEntryDate } from '@/domain/journal/entry';
import type { Place } from '@/domain/place';
import type { NightDate } from '@/domain/time/types';
import { describePlaceName } from '@/i18n/placeText';
import type { RootScreenProps } from '@/navigation/routes';
import type { EditorSource } from '@/state/journal/editorSession';
import { useLocalizer, useRuntime, useServices } from '@/state/RuntimeContext';
import { usePlace } from '@/state/usePlaces';

import { EntryEditor } from './EntryEditor';

function LoadingEditor(): ReactElement {
  return (
    <Screen header={<BackBar />}>
      <Skeleton heights={[72, 170, 200]} />
    </Screen>
  );
}

function StoredEntryEditor({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { database } = useRuntime();
  // Read once per opening, under a key of its own: a cached copy could overwrite later changes.
  const { data: source } = useQuery({
    queryKey: ['journalEditor', useId(), id],
    gcTime: 0,
    async queryFn(): Promise<EditorSource | null> {
      const [[entry = null], [draft]] = await Promise.all([
        readEntries(database, id),
        readDrafts(database, id),
      ]);
      const content = draft ?? entry;
      return content && { id, entry, content, hasDraft: draft !== undefined };
    },
  });
  if (source === undefined) return <LoadingEditor />;
  if (source) return <EntryEditor source={source} />;
  return (
    <Screen header={<BackBar />}>
      <EmptyState
        picture="book-outline"
        title={t('journal.editor.notFoundTitle')}
        message={t('journal.editor.notFound')}
      />
    </Screen>
  );
}

function BlankEditor({ place, nightDate }: { place: Place | null; nightDate?: NightDate }): ReactElement {
  const { clock, system } = useServices();
  const localizer = useLocalizer();
  const [source] = useState<EditorSource>(() => ({
    id: system.createId(),
    entry: null,
    hasDraft: false,
    content: {
      nightDate:
        nightDate ?? getDefaultEntryDate(clock.getNowMs(), (place ?? system.getPreferences()).timeZone),
      placeId: place?.id ?? null,
      placeName: place && describePlaceName(localizer, place),
      notes: '',
      photoNames: [],
    },
  }));
  return <EntryEditor source={source} />;
}

/** An unknown `placeId` gives an entry without a place, so that a note can always be written. */
function NewEntryEditor({ placeId, nightDate }: { placeId?: string; nightDate?: NightDate }): ReactElement {
  const place = usePlace(placeId ?? '');
  if (placeId && place === undefined) return <LoadingEditor />;
  return <BlankEditor place={place ?? null} nightDate={nightDate} />;
}

export function JournalEditorScreen({ route }: RootScreenProps<'JournalEditor'>): ReactElement {
  const { entryId, placeId, nightDate, isNightVision = false } = route.params ?? {};
  return (
    <NightVisionScope isEnabled={isNightVision}>
      {entryId ? (
        <StoredEntryEditor key={entryId} id={entryId} />
      ) : (
        <NewEntryEditor key={`${placeId} ${nightDate}`} placeId={placeId} nightDate={nightDate} />
      )}
    </NightVisionScope>
  );
}
