import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { ProblemNotice } from '@/components/ProblemNotice';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MEGABYTE } from '@/data/fileStore';
import { MAX_PHOTO_BYTES } from '@/data/journal/photoPaths';
import { MAX_PHOTO_COUNT } from '@/domain/journal/entry';
import { joinSpoken } from '@/i18n/joinText';
import type { EditorSession } from '@/state/journal/editorSession';
import { SPACING } from '@/theme/metrics';

import { Thumbnail, usePhotoFile } from './Photo';
import { PhotoViewer } from './PhotoViewer';

function PhotoTile({ name, label, onPress }: { name: string; label: string; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const file = usePhotoFile(name, 'thumbnail');
  const missingText = file.uri === null && t('journal.photos.missing');
  return (
    <Touchable aria-label={joinSpoken(label, missingText)} style={styles.tile} onPress={onPress}>
      <Thumbnail file={file} />
      {missingText && (
        <Text variant="micro" tone="warning" isCentered maxScale={1.3}>
          {missingText}
        </Text>
      )}
    </Touchable>
  );
}

/** The editor's photos, with their viewer and the button that adds more. */
export function PhotoGrid({ session }: { session: EditorSession }): ReactElement {
  const { t } = useTranslation();
  const photoNames = useStore(session.store, (state) => state.content.photoNames);
  const isAddingPhotos = useStore(session.store, (state) => state.isAddingPhotos);
  const photoProblem = useStore(session.store, (state) => state.photoProblem);
  const [viewedName, setViewedName] = useState<string | null>(null);

  function removePhoto(removedName: string): void {
    setViewedName(null);
    session.update({ photoNames: photoNames.filter((name) => name !== removedName) });
  }

  return (
    <Section title={t('journal.photos.heading', { current: photoNames.length, max: MAX_PHOTO_COUNT })}>
      {photoNames.length > 0 && (
        <View style={styles.grid}>
          {photoNames.map((name, index) => (
            <PhotoTile
              key={name}
              name={name}
              label={t('journal.photos.position', { position: index + 1, total: photoNames.length })}
              onPress={() => setViewedName(name)}
            />
          ))}
        </View>
      )}
      {photoProblem && (
        <ProblemNotice
          message={t(`journal.photos.problem.${photoProblem}`, {
            max: MAX_PHOTO_COUNT,
            maxMegabytes: MAX_PHOTO_BYTES / MEGABYTE,
          })}
        />
      )}
      {photoNames.length < MAX_PHOTO_COUNT && (
        <Button
          variant="secondary"
          icon="images-outline"
          label={t('journal.photos.add')}
          isBusy={isAddingPhotos}
          onPress={() => void session.addPhotos()}
        />
      )}
      {viewedName !== null && (
        <PhotoViewer
          photoNames={photoNames}
          name={viewedName}
          onShow={setViewedName}
          onRemove={removePhoto}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs, marginBottom: 0 },
  tile: { width: '33.33%', padding: SPACING.xs, gap: SPACING.xs },
});
