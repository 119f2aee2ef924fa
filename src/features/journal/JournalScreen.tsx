import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { BrandBar } from '@/components/screen/BrandBar';
import { Screen, ScreenFrame } from '@/components/screen/Screen';
import { ScreenTitle } from '@/components/screen/ScreenTitle';
import { Skeleton } from '@/components/Skeleton';
import { SearchField } from '@/components/TextField';
import { useLocalizer } from '@/state/RuntimeContext';
import { SCREEN_PADDING, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { EntryList } from './EntryList';
import { JournalDrawing } from './JournalDrawing';
import { useDrafts, useEntryCount } from './useJournal';

export function JournalScreen(): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const entryCount = useEntryCount();
  const drafts = useDrafts();
  const [query, setQuery] = useState('');

  function addEntry(): void {
    // A search would hide the new entry.
    setQuery('');
    navigation.navigate('JournalEditor');
  }

  const isLoading = entryCount === undefined || drafts === undefined;
  if (isLoading || entryCount + drafts.length === 0) {
    return (
      <Screen header={<BrandBar />}>
        <ScreenTitle overline={t('journal.privateOverline')} title={t('journal.title')} />
        {isLoading ? (
          <Skeleton heights={[116, 116, 116]} />
        ) : (
          <View style={styles.empty}>
            <EmptyState
              picture={<JournalDrawing />}
              title={t('journal.empty.title')}
              message={t('journal.empty.message')}
            >
              <Button icon="add" label={t('journal.addEntry')} onPress={addEntry} />
              <Button
                variant="plain"
                label={t('journal.empty.importBackup')}
                onPress={() => navigation.navigate('Backup')}
              />
            </EmptyState>
          </View>
        )}
      </Screen>
    );
  }

  const hasEntries = entryCount > 0;
  return (
    <ScreenFrame header={<BrandBar />}>
      <View style={styles.heading}>
        <ScreenTitle
          overline={
            hasEntries
              ? t('journal.countOverline', { count: entryCount, formattedCount: formatNumber(entryCount) })
              : t('journal.privateOverline')
          }
          title={t('journal.title')}
          accessory={
            isLargeText ? (
              <IconButton icon="add-circle" tone="accent" label={t('journal.addEntry')} onPress={addEntry} />
            ) : (
              <Chip
                icon="add"
                isHighlighted
                label={t('journal.add')}
                aria-label={t('journal.addEntry')}
                onPress={addEntry}
              />
            )
          }
        />
        {hasEntries && (
          <SearchField label={t('journal.search.label')} value={query} onChangeText={setQuery} />
        )}
      </View>
      <EntryList query={hasEntries ? query.trim() : ''} drafts={drafts} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center' },
  heading: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xs, gap: SPACING.md },
});
