import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Panel } from '@/components/Panel';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { clamp } from '@/domain/clamp';
import { useAnnouncement } from '@/state/useAnnouncement';
import { SPACING } from '@/theme/metrics';
import { PHOTO_BACKDROP } from '@/theme/photoColors';
import { useTheme } from '@/theme/theme';

import { PhotoImage, usePhotoFile } from './Photo';
import { ZoomArea } from './ZoomArea';

function FullPhoto({ name, onSwipe }: { name: string; onSwipe(step: -1 | 1): void }): ReactElement {
  const { t } = useTranslation();
  const { isNightVision } = useTheme();
  const file = usePhotoFile(name, 'full');
  const [isRevealed, setIsRevealed] = useState(false);
  const toggleTint = (): void => setIsRevealed(isNightVision && !isRevealed);

  if (file.uri === null) {
    return (
      <ScrollView contentContainerStyle={styles.message}>
        <EmptyState
          picture="image-outline"
          title={t('journal.photos.missing')}
          message={t('journal.photos.missingMessage')}
        />
      </ScrollView>
    );
  }
  return (
    <>
      <ZoomArea onTap={toggleTint} onSwipe={onSwipe}>
        <PhotoImage file={file} contentFit="contain" isTinted={isNightVision && !isRevealed} />
      </ZoomArea>
      {isNightVision && (
        <Button
          variant="plain"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'journal.photos.restoreTint' : 'journal.photos.removeTint')}
          onPress={toggleTint}
        />
      )}
    </>
  );
}

/** Part of the viewer instead of a `ConfirmSheet`, which would nest one modal in another. */
function RemovalPrompt({ onConfirm, onCancel }: { onConfirm(): void; onCancel(): void }): ReactElement {
  const { t } = useTranslation();
  const title = t('journal.removePhoto.title');
  useAnnouncement(title);
  return (
    <ScrollView style={styles.prompt}>
      <Panel style={styles.promptPanel}>
        <Text variant="headline" role="heading">
          {title}
        </Text>
        <Text tone="textMuted">{t('journal.removePhoto.message')}</Text>
        <Button variant="destructive" label={t('journal.removePhoto.confirm')} onPress={onConfirm} />
        <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
      </Panel>
    </ScrollView>
  );
}

interface PhotoViewerProps {
  photoNames: string[];
  /** The photo that is shown, one of `photoNames`. */
  name: string;
  onShow(name: string | null): void;
  onRemove(name: string): void;
}

/** One photo at full size. In night vision each photo is tinted until it is tapped. */
export function PhotoViewer({ photoNames, name, onShow, onRemove }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // Holds the name, so that swiping to another photo withdraws the question.
  const [nameToRemove, setNameToRemove] = useState<string | null>(null);
  const index = photoNames.indexOf(name);
  const title = t('journal.photos.position', { position: index + 1, total: photoNames.length });
  const closeViewer = (): void => onShow(null);
  const showAdjacent = (step: number): void =>
    onShow(photoNames[clamp(index + step, 0, photoNames.length - 1)] ?? null);

  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={closeViewer}
    >
      <GestureHandlerRootView style={styles.fill}>
        <View
          style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.sm }]}
          onAccessibilityEscape={closeViewer}
        >
          <View style={styles.bar}>
            <IconButton icon="close" label={t('common.close')} onPress={closeViewer} />
            <IconButton
              icon="trash-outline"
              label={t('journal.removePhoto.action')}
              onPress={() => setNameToRemove(name)}
            />
          </View>
          <FullPhoto key={name} name={name} onSwipe={showAdjacent} />
          {nameToRemove === name ? (
            <RemovalPrompt onConfirm={() => onRemove(name)} onCancel={() => setNameToRemove(null)} />
          ) : (
            <Stepper
              title={title}
              previousLabel={t('journal.photos.previous')}
              nextLabel={t('journal.photos.next')}
              hasPrevious={index > 0}
              hasNext={index < photoNames.length - 1}
              onStep={showAdjacent}
            />
          )}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewer: { flex: 1, backgroundColor: PHOTO_BACKDROP },
  bar: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: SPACING.xs },
  prompt: { flexGrow: 0 },
  promptPanel: { margin: SPACING.sm, gap: SPACING.md },
  message: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
});
