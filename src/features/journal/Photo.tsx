import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { JOURNAL_KEYS } from '@/state/journal/journal';
import { useRuntime } from '@/state/RuntimeContext';
import { RADIUS } from '@/theme/metrics';
import { PHOTO_BACKDROP, PHOTO_TINT } from '@/theme/photoColors';
import { createStyles, useTheme } from '@/theme/theme';

interface PhotoFile {
  /** Undefined while loading, null when the file is missing or cannot be shown. */
  uri: string | null | undefined;
  onError(): void;
}

export function usePhotoFile(name: string, size: 'thumbnail' | 'full'): PhotoFile {
  const { photos } = useRuntime().journal;
  const [failedUri, setFailedUri] = useState<string | null>();
  const { data: uri, isError } = useQuery({
    queryKey: [...JOURNAL_KEYS.photos, size, name],
    queryFn: () => (size === 'full' ? photos.getPhotoUri(name) : photos.getThumbnailUri(name)),
    throwOnError: false,
  });
  return { uri: isError || (uri && uri === failedUri) ? null : uri, onError: () => setFailedUri(uri) };
}

interface PhotoImageProps {
  file: PhotoFile;
  contentFit: 'cover' | 'contain';
  isTinted: boolean;
}

/** Fills its parent. Android 9 and older cannot blend, so there the tint hides the photo. */
export function PhotoImage({ file, contentFit, isTinted }: PhotoImageProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.blendGroup]} aria-hidden>
      <Image
        source={file.uri}
        recyclingKey={file.uri}
        contentFit={contentFit}
        cachePolicy="memory"
        accessibilityLabel=""
        onError={file.onError}
        style={StyleSheet.absoluteFill}
      />
      {isTinted && <View testID="photo-tint" style={[StyleSheet.absoluteFill, styles.tint]} />}
    </View>
  );
}

export function Thumbnail({ file }: { file: PhotoFile }): ReactElement {
  const styles = useStyles();
  const { isNightVision } = useTheme();
  return (
    <View testID="thumbnail" style={styles.thumbnail}>
      {file.uri === null && <Icon name="alert-circle-outline" size={26} tone="warning" />}
      {!!file.uri && <PhotoImage file={file} contentFit="cover" isTinted={isNightVision} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  blendGroup: { isolation: 'isolate', pointerEvents: 'none', backgroundColor: PHOTO_BACKDROP },
  tint: { backgroundColor: PHOTO_TINT, mixBlendMode: 'multiply' },
  thumbnail: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
}));
