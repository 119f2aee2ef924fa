import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackBar } from '@/components/screen/BackBar';
import { Screen } from '@/components/screen/Screen';
import { ScreenTitle } from '@/components/screen/ScreenTitle';
import { Skeleton } from '@/components/Skeleton';
import type { RootScreenProps } from '@/navigation/routes';

import { type PickerInput, SourcePicker } from './SourcePicker';
import { type SpotSource, useSpotDraft } from './spotDraft';
import { SpotForm } from './SpotForm';

const SKELETON_HEIGHTS = [200, 72];

function DraftLoader({ source, onChangePlace }: { source: SpotSource; onChangePlace(): void }): ReactElement {
  const draft = useSpotDraft(source);
  return draft ? (
    <SpotForm draft={draft} onChangePlace={onChangePlace} />
  ) : (
    <Skeleton heights={SKELETON_HEIGHTS} />
  );
}

export function AddSpotScreen({ navigation, route }: RootScreenProps<'AddSpot'>): ReactElement {
  const { t } = useTranslation();
  const coordinates = route.params?.coordinates;
  const [source, setSource] = useState<SpotSource | null>(
    coordinates ? { coordinates, isDevicePosition: false } : null,
  );
  // Kept here, so that a mistyped position can be corrected after its preview.
  const [input, setInput] = useState<PickerInput>({ query: '', coordinateText: '' });

  return (
    <Screen header={<BackBar />}>
      <ScreenTitle title={t('saved.addPlace')} />
      {source ? (
        <DraftLoader source={source} onChangePlace={() => setSource(null)} />
      ) : (
        <SourcePicker
          input={input}
          onChangeInput={setInput}
          onSelect={setSource}
          onOpenMap={() => navigation.popTo('Tabs', { screen: 'Map' })}
        />
      )}
    </Screen>
  );
}
