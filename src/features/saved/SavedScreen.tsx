import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { ForecastNotice } from '@/components/score/ForecastNotice';
import { PlanningFooter } from '@/components/score/PlanningFooter';
import { BrandBar } from '@/components/screen/BrandBar';
import { Screen, ScreenFrame, useBottomInset } from '@/components/screen/Screen';
import { ScreenTitle } from '@/components/screen/ScreenTitle';
import { Text } from '@/components/Text';
import { SearchField } from '@/components/TextField';
import { useForecastLoader } from '@/state/feeds/useFeeds';
import { useNotificationPermission } from '@/state/reminders/permission';
import { useLocalizer, useNowMs } from '@/state/RuntimeContext';
import type { SavedPlace } from '@/state/savedPlaces';
import { useSavedPlace, useSavedPlaces } from '@/state/usePlaces';
import { SCREEN_PADDING, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { EmptyPicture } from './EmptyPicture';
import { OptionsSheet } from './OptionsSheet';
import { PermissionNotice } from './PermissionNotice';
import { SavedCard } from './SavedCard';
import { filterSavedPlaces, sortSavedPlaces } from './savedList';

/** A shorter list is quicker to scroll than to filter. */
const MIN_FILTERED_PLACE_COUNT = 8;

function EmptySaved(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<BrandBar />}>
      <ScreenTitle title={t('saved.title')} overline={t('saved.empty.overline')} />
      <View style={styles.empty}>
        <EmptyState
          picture={<EmptyPicture />}
          title={t('saved.empty.title')}
          message={t('saved.empty.message')}
        >
          <Button icon="add" label={t('saved.addPlace')} onPress={() => navigation.navigate('AddSpot')} />
        </EmptyState>
      </View>
    </Screen>
  );
}

function SavedList({ savedPlaces }: { savedPlaces: SavedPlace[] }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const { isNightVision } = useTheme();
  const bottomInset = useBottomInset();
  const nowMs = useNowMs();
  const permission = useNotificationPermission();
  const refreshForecasts = useForecastLoader(savedPlaces.map(({ place }) => place));
  const [query, setQuery] = useState('');
  const [optionsPlaceId, setOptionsPlaceId] = useState<string | null>(null);
  const optionsPlace = useSavedPlace(optionsPlaceId);
  const sortedPlaces = useMemo(() => sortSavedPlaces(savedPlaces, nowMs), [savedPlaces, nowMs]);
  const shownPlaces = useMemo(
    () => filterSavedPlaces(localizer, sortedPlaces, query),
    [localizer, sortedPlaces, query],
  );

  const header = (
    <View style={styles.header}>
      <ScreenTitle
        title={t('saved.title')}
        overline={t('saved.count', { count: savedPlaces.length })}
        accessory={
          <Chip
            isHighlighted
            icon="add"
            label={t('saved.add')}
            aria-label={t('saved.addPlace')}
            onPress={() => navigation.navigate('AddSpot')}
          />
        }
      />
      {(savedPlaces.length >= MIN_FILTERED_PLACE_COUNT || query !== '') && (
        <SearchField label={t('saved.filter')} value={query} onChangeText={setQuery} />
      )}
      {permission === 'denied' && (
        <PermissionNotice icon="notifications-off-outline" message={t('saved.reminder.denied')} />
      )}
      {sortedPlaces[0] && <ForecastNotice place={sortedPlaces[0].place} onRetry={refreshForecasts} />}
    </View>
  );

  return (
    <ScreenFrame header={<BrandBar />}>
      <FlashList
        data={shownPlaces}
        keyExtractor={({ placeId }) => placeId}
        getItemType={({ trip }) => (trip ? 'trip' : 'place')}
        renderItem={({ item }) => (
          <SavedCard saved={item} permission={permission} onOpenOptions={setOptionsPlaceId} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Text tone="textMuted" isCentered style={styles.noMatch}>
            {t('saved.noMatch', { query: query.trim() })}
          </Text>
        }
        ListFooterComponent={<PlanningFooter />}
        // A new place is inserted at the top, and must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={!isNightVision}
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: bottomInset }}
      />
      {optionsPlace && <OptionsSheet saved={optionsPlace} onClose={() => setOptionsPlaceId(null)} />}
    </ScreenFrame>
  );
}

export function SavedScreen(): ReactElement {
  const savedPlaces = useSavedPlaces();
  return savedPlaces.length === 0 ? <EmptySaved /> : <SavedList savedPlaces={savedPlaces} />;
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center' },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  noMatch: { paddingVertical: SPACING.xl },
});
