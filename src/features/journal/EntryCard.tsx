import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/Panel';
import { MoonIcon } from '@/components/score/MoonPhase';
import { Text } from '@/components/Text';
import type { EntrySummary } from '@/data/journal/search';
import { joinFacts, joinSpoken } from '@/i18n/joinText';
import { describeMoonPhase } from '@/i18n/nightText';
import { useLocalizer } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { Thumbnail, usePhotoFile } from './Photo';
import { useEntryNight } from './useEntryNight';

const MAX_EXCERPT_LENGTH = 160;

function CoverPhoto({ name }: { name: string }): ReactElement {
  return (
    <View style={styles.cover}>
      <Thumbnail file={usePhotoFile(name, 'thumbnail')} />
    </View>
  );
}

interface EntryCardProps {
  entry: EntrySummary;
  isDraft: boolean;
}

export const EntryCard = memo(function EntryCard({ entry, isDraft }: EntryCardProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const { placeName, location, night } = useEntryNight(entry);
  const [coverName] = entry.photoNames;
  const excerpt = Array.from(entry.notes.replace(/\s+/g, ' ').trim()).slice(0, MAX_EXCERPT_LENGTH).join('');
  const phaseText = describeMoonPhase(localizer, night);
  const photoText = coverName && t('journal.photoCount', { count: entry.photoNames.length });
  const draftText = isDraft && t('journal.draft.unfinished');

  return (
    <Panel
      isPrimary={isDraft}
      aria-label={joinSpoken(
        draftText,
        formatDate(entry.nightDate, 'full'),
        placeName,
        excerpt,
        photoText,
        phaseText,
      )}
      style={[styles.card, isLargeText && styles.stackedCard]}
      onPress={() => navigation.navigate('JournalEditor', { entryId: entry.id })}
    >
      <View style={[styles.text, !isLargeText && styles.besideCover]}>
        {draftText && <Text variant="overline">{draftText}</Text>}
        <Text variant="name" numberOfLines={2}>
          {placeName ?? formatDate(entry.nightDate, 'long')}
        </Text>
        <View style={styles.facts}>
          <MoonIcon night={night} lat={location.lat} size={13} />
          <Text variant="caption" tone="textMuted" style={styles.besideCover}>
            {joinFacts(placeName === null ? phaseText : formatDate(entry.nightDate, 'short'), photoText)}
          </Text>
        </View>
        {excerpt !== '' && (
          <Text variant="caption" numberOfLines={isLargeText ? 4 : 2}>
            {excerpt}
          </Text>
        )}
        {isDraft && (
          <Text variant="captionStrong" tone="accent">
            {t('journal.draft.resume')}
          </Text>
        )}
      </View>
      {coverName !== undefined && <CoverPhoto name={coverName} />}
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.sm },
  stackedCard: { flexDirection: 'column' },
  text: { gap: SPACING.xs },
  besideCover: { flex: 1 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  cover: { width: 84 },
});
