import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { RowPanel } from '@/components/Panel';
import { MoonIcon } from '@/components/score/MoonPhase';
import { Text } from '@/components/Text';
import type { JournalContent } from '@/domain/journal/entry';
import { describeMoon, describeMoonPhase } from '@/i18n/nightText';
import { describePlaceName } from '@/i18n/placeText';
import { useLocalizer } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';

import { DateSheet } from './DateSheet';
import { PlaceSheet } from './PlaceSheet';
import { useEntryNight } from './useEntryNight';

interface NightFieldsProps {
  content: JournalContent;
  onChange(changes: Partial<JournalContent>): void;
}

/** An entry's date and place, with their pickers, and the Moon of that night. */
export function NightFields({ content, onChange }: NightFieldsProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate, formatPercent } = localizer;
  const { place, placeName, location, night } = useEntryNight(content);
  const [openSheet, setOpenSheet] = useState<'date' | 'place' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function showSheet(sheet: 'date' | 'place'): void {
    Keyboard.dismiss();
    setOpenSheet(sheet);
  }

  function applyChanges(changes: Partial<JournalContent>): void {
    onChange(changes);
    closeSheet();
  }

  return (
    <>
      <RowPanel>
        <ListRow
          icon="calendar-outline"
          title={formatDate(content.nightDate, 'full')}
          subtitle={t('journal.editor.night')}
          onPress={() => showSheet('date')}
        />
        <ListRow
          icon="location-outline"
          title={placeName ?? t('journal.editor.choosePlace')}
          subtitle={placeName !== null ? t('journal.editor.place') : null}
          onPress={() => showSheet('place')}
        />
        <View style={styles.moonRow} accessible>
          <MoonIcon night={night} lat={location.lat} size={34} />
          <View style={styles.moonText}>
            <Text>
              {place ? describeMoon(localizer, night, place.timeZone) : describeMoonPhase(localizer, night)}
            </Text>
            <Text variant="caption" tone="textMuted">
              {t('journal.editor.moonLit', { percent: formatPercent(100 * night.moonIllumination) })}
            </Text>
          </View>
        </View>
      </RowPanel>
      {openSheet === 'date' && (
        <DateSheet
          date={content.nightDate}
          location={location}
          onSelect={(nightDate) => applyChanges({ nightDate })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'place' && (
        <PlaceSheet
          onSelect={(selected) =>
            applyChanges({
              placeId: selected?.id ?? null,
              placeName: selected && describePlaceName(localizer, selected),
            })
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  moonRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  moonText: { flex: 1 },
});
