import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { RowPanel } from '@/components/Panel';
import { PlaceSearchResults } from '@/components/PlaceSearchResults';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { SearchField } from '@/components/TextField';
import type { Coordinates } from '@/domain/place';
import type { LocationService } from '@/services/location';
import { useLocalizer, useServices } from '@/state/RuntimeContext';
import { useTheme } from '@/theme/theme';

import { CoordinateForm } from './CoordinateForm';
import { PermissionNotice } from './PermissionNotice';
import type { SpotSource } from './spotDraft';

/** The size of a 0.1° forecast cell. */
const ROUNDING_KM = 11;

export interface PickerInput {
  query: string;
  coordinateText: string;
}

interface SourcePickerProps {
  input: PickerInput;
  onChangeInput(input: PickerInput): void;
  onSelect(source: SpotSource): void;
  onOpenMap(): void;
}

async function locateDevice(location: LocationService): Promise<Coordinates | 'denied' | 'unavailable'> {
  if ((await location.requestPermission()) !== 'granted') return 'denied';
  return (await location.getPosition('precise')) ?? 'unavailable';
}

/** The four ways to choose a place: search, the device's position, the map and typed coordinates. */
export function SourcePicker({ input, onChangeInput, onSelect, onOpenMap }: SourcePickerProps): ReactElement {
  const { t, formatDistance } = useLocalizer();
  const { colors } = useTheme();
  const { location } = useServices();
  const {
    mutate,
    data: outcome,
    isPending,
    isError,
  } = useMutation({ mutationFn: () => locateDevice(location) });
  const problem = isError ? 'unavailable' : typeof outcome === 'string' && outcome;

  function selectDevicePosition(): void {
    // This callback is dropped on unmount, so a late fix never replaces a place chosen meanwhile.
    mutate(undefined, {
      onSuccess: (result) =>
        typeof result !== 'string' && onSelect({ coordinates: result, isDevicePosition: true }),
    });
  }

  return (
    <>
      <SearchField
        label={t('common.search.label')}
        value={input.query}
        onChangeText={(query) => onChangeInput({ ...input, query })}
      />
      <PlaceSearchResults query={input.query} onSelect={(place) => onSelect({ place })} />
      {input.query.trim() === '' && (
        <Section title={t('saved.addSpot.ownSpot')}>
          {problem && <PermissionNotice icon="navigate-outline" message={t(`saved.addSpot.${problem}`)} />}
          <RowPanel>
            <ListRow
              icon="navigate-outline"
              title={t(isPending ? 'origin.locating' : 'saved.addSpot.usePosition')}
              subtitle={t('saved.addSpot.usePositionHint')}
              accessory={isPending ? <ActivityIndicator color={colors.accent} aria-hidden /> : undefined}
              disabled={isPending}
              onPress={selectDevicePosition}
            />
            <ListRow
              icon="map-outline"
              title={t('saved.addSpot.useMap')}
              subtitle={t('saved.addSpot.useMapHint')}
              onPress={onOpenMap}
            />
          </RowPanel>

          <CoordinateForm
            text={input.coordinateText}
            onChangeText={(coordinateText) => onChangeInput({ ...input, coordinateText })}
            onSubmit={(coordinates) => onSelect({ coordinates, isDevicePosition: false })}
          />

          <Text variant="caption" tone="textMuted" isCentered>
            {t('saved.addSpot.privacy', { distance: formatDistance(ROUNDING_KM) })}
          </Text>
        </Section>
      )}
    </>
  );
}
