import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ForecastNotice } from '@/components/score/ForecastNotice';
import { WeatherCredit } from '@/components/score/WeatherCredit';
import { BackBar } from '@/components/screen/BackBar';
import { ScreenFrame } from '@/components/screen/Screen';
import { ScreenTitle } from '@/components/screen/ScreenTitle';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { Place } from '@/domain/place';
import type { BrowseStackParams } from '@/navigation/routes';
import { useForecastLoader } from '@/state/feeds/useFeeds';
import { useNoticePlace } from '@/state/feeds/useNoticePlace';
import { useEnvironment, useLocalizer, useSetting } from '@/state/RuntimeContext';
import { useCountries } from '@/state/useCountries';
import { useOrigin } from '@/state/usePlaces';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { BrowseList } from './BrowseList';
import { BrowseSearch } from './BrowseSearch';
import { EmptyParkList, type EmptyReason } from './EmptyParkList';
import { ListStatus } from './ListStatus';
import { ParkFilters } from './ParkFilters';
import type { ParkSort } from './parkOrder';
import { ParkRow } from './ParkRow';
import { useParkList } from './useParkList';
import { useRowsInView } from './useRowsInView';

const SKELETON_HEIGHTS = [68, 68, 68, 68, 68];
const NO_PARKS: Place[] = [];

const getParkId = (park: Place): string => park.id;

/** A forecast notice floats, so that no row moves when it comes and goes, unless it would cover rows for long. */
function useIsNoticeInline(): boolean {
  const { isLargeText } = useTheme();
  const isOnline = useEnvironment((state) => state.isOnline);
  return !useSetting('feeds').forecast || (isLargeText && !isOnline);
}

function CountryParks({ countryCode }: { countryCode: string }): ReactElement {
  const { t, language } = useLocalizer();
  const navigation = useNavigation();
  const country = useCountries()?.find(({ code }) => code === countryCode);
  const origin = useOrigin();
  const listRef = useRef<FlashListRef<Place>>(null);
  const [query, setQuery] = useState('');
  const [sort, setSort] = useState<ParkSort>('tonight');
  const [isCertifiedOnly, setIsCertifiedOnly] = useState(false);
  const { parks: allParks, sorting } = useParkList(countryCode, sort);
  const parks = useMemo(
    () => allParks?.filter((park) => !isCertifiedOnly || park.darkSkyCategory !== null),
    [allParks, isCertifiedOnly],
  );

  function getEmptyReason(): EmptyReason | null {
    if (allParks?.length === 0) return 'noParks';
    if (parks?.length === 0) return 'noCertified';
    return sort === 'nearest' && !origin ? 'noOrigin' : null;
  }

  const emptyActions: Record<EmptyReason, () => void> = {
    noParks: () => navigation.navigate('Tabs', { screen: 'Map' }),
    noCertified: () => setIsCertifiedOnly(false),
    noOrigin: () => navigation.navigate('Origin'),
  };
  const emptyReason = getEmptyReason();
  const isSearching = query.trim() !== '';
  const rows = isSearching || emptyReason || !parks ? NO_PARKS : parks;
  const rowsInView = useRowsInView(rows);
  const refreshForecasts = useForecastLoader(rowsInView.items);
  const isNoticeInline = useIsNoticeInline();
  const noticePlace = useNoticePlace(rowsInView.items);
  const notice = noticePlace && <ForecastNotice place={noticePlace} onRetry={refreshForecasts} />;
  const renderRow = useCallback(
    (park: Place) => <ParkRow park={park} sort={sort} origin={origin} />,
    [sort, origin],
  );

  function handleSortAgain(): void {
    sorting.restart();
    listRef.current?.scrollToTop();
  }

  function handleSortChange(nextSort: ParkSort): void {
    setSort(nextSort);
    sorting.restart();
  }

  const footer = (
    <View style={styles.footer}>
      <Text variant="caption" tone="textMuted" isCentered>
        {t('score.advice')}
      </Text>
      <WeatherCredit />
    </View>
  );

  return (
    <ScreenFrame header={<BackBar label={t('browse.countries')} />}>
      <BrowseList
        ref={listRef}
        onInteraction={sorting.freeze}
        items={rows}
        keyExtractor={getParkId}
        renderRow={renderRow}
        onViewableItemsChanged={rowsInView.handleChange}
        footer={rows.length > 0 ? footer : null}
      >
        <ScreenTitle
          overline={
            country?.parkCount
              ? t(isCertifiedOnly ? 'browse.certifiedCount' : 'browse.parkCount', {
                  count: parks?.length ?? country.parkCount,
                })
              : undefined
          }
          title={country?.names[language] ?? countryCode}
        />
        <BrowseSearch query={query} onChangeQuery={setQuery} />
        {!isSearching && emptyReason !== 'noParks' && (
          <ParkFilters
            sort={sort}
            isCertifiedOnly={isCertifiedOnly}
            onChangeSort={handleSortChange}
            onChangeCertifiedOnly={setIsCertifiedOnly}
          />
        )}
        {isNoticeInline && notice}
        {!isSearching && !parks && <Skeleton heights={SKELETON_HEIGHTS} />}
        {!isSearching && emptyReason && (
          <EmptyParkList reason={emptyReason} onAction={emptyActions[emptyReason]} />
        )}
      </BrowseList>
      <ListStatus parksInView={rowsInView.items} sort={sort} sorting={sorting} onSortAgain={handleSortAgain}>
        {!isNoticeInline && notice}
      </ListStatus>
    </ScreenFrame>
  );
}

export function CountryScreen({ route }: NativeStackScreenProps<BrowseStackParams, 'Country'>): ReactElement {
  const countryCode = route.params.countryCode.toUpperCase();
  // The search can open another country on this same screen, which then starts afresh.
  return <CountryParks key={countryCode} countryCode={countryCode} />;
}

/** Leaves room for the status that floats over the end of the list. */
const styles = StyleSheet.create({ footer: { paddingTop: SPACING.lg, paddingBottom: 96 } });
