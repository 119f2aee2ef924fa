import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { getScoreBand } from '@/domain/scoring/rating';
import { useMapColors } from '@/theme/mapColors';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { createStyles, useTheme } from '@/theme/theme';

interface ScoreMarkerProps {
  total: number;
  placeCount?: number;
  isSelected?: boolean;
}

const MAX_SHOWN_COUNT = 99;

/** A total in a disc of its band's colour: filled for the better bands, outlined for the others. */
export const ScoreMarker = memo(function ScoreMarker({
  total,
  placeCount = 1,
  isSelected,
}: ScoreMarkerProps): ReactElement {
  const styles = useStyles();
  const { colors, isNightVision } = useTheme();
  const { onMarker } = useMapColors();
  const band = getScoreBand(total);
  const isFilled = band === 'excellent' || (band === 'good' && !isNightVision);
  const discStyle = isFilled
    ? { backgroundColor: colors.score[band] }
    : { backgroundColor: colors.surface, borderColor: colors.score[band] };
  return (
    <View collapsable={false} style={[styles.frame, isSelected && styles.selectedFrame]} aria-hidden>
      <View style={[styles.disc, isSelected && styles.selectedDisc, discStyle]}>
        <Text variant="captionStrong" maxScale={1} style={isFilled && { color: onMarker }}>
          {total}
        </Text>
      </View>
      {placeCount > 1 && (
        <View style={styles.badge}>
          <Text variant="micro" maxScale={1} style={styles.badgeText}>
            {placeCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : placeCount}
          </Text>
        </View>
      )}
    </View>
  );
});

export function PositionMarker(): ReactElement {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.frame}>
      <View style={styles.positionRing}>
        <View style={styles.positionDot} />
      </View>
    </View>
  );
}

const centerContent = { alignItems: 'center', justifyContent: 'center' } as const;
const createCircle = (size: number) => ({ width: size, height: size, borderRadius: size / 2 });

const useStyles = createStyles(({ colors }) => ({
  frame: { ...centerContent, ...createCircle(MIN_TOUCH_SIZE) },
  selectedFrame: { borderWidth: 1.5, borderColor: colors.accentBright, backgroundColor: colors.background },
  disc: { ...centerContent, ...createCircle(32), borderWidth: 2, borderColor: colors.background },
  selectedDisc: createCircle(38),
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 16,
    paddingHorizontal: 3,
    alignItems: 'center',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.cloud,
    backgroundColor: colors.surface,
  },
  badgeText: { fontSize: 9.5, lineHeight: 13 },
  positionRing: {
    ...centerContent,
    ...createCircle(22),
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.scrim,
  },
  positionDot: { ...createCircle(10), backgroundColor: colors.accent },
}));
