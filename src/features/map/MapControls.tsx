import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Divider } from '@/components/Panel';
import { Touchable } from '@/components/Touchable';
import { MAX_ZOOM, MIN_ZOOM } from '@/domain/map/camera';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { GlowLegend } from './GlowLegend';

interface MapControlsProps {
  zoom: number;
  /** False while a card needs the space. */
  hasZoomButtons: boolean;
  /** False while a card leaves little of the map uncovered. */
  hasLegend: boolean;
  isLocating: boolean;
  onZoom(zoomChange: number): void;
  onLocate(): void;
  onOpenList(): void;
  onOpenLegend(): void;
}

/** The legend at the left, and the list, zoom and locate buttons at the right. */
export function MapControls(props: MapControlsProps): ReactElement {
  const { zoom, hasZoomButtons, hasLegend, isLocating, onZoom, onLocate, onOpenList, onOpenLegend } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {hasLegend && (
        <Touchable aria-label={t('map.legend.open')} onPress={onOpenLegend} style={styles.legendTarget}>
          <View style={[styles.surface, styles.legend]}>
            <GlowLegend />
            <Icon name="information-circle-outline" size={16} />
          </View>
        </Touchable>
      )}
      <View style={styles.buttons}>
        {hasZoomButtons && (
          <View style={styles.surface}>
            <IconButton
              icon="add"
              label={t('map.zoomIn')}
              disabled={zoom >= MAX_ZOOM}
              onPress={() => onZoom(1)}
            />
            <Divider />
            <IconButton
              icon="remove"
              label={t('map.zoomOut')}
              disabled={zoom <= MIN_ZOOM}
              onPress={() => onZoom(-1)}
            />
          </View>
        )}
        <View style={styles.surface}>
          <IconButton icon="list-outline" label={t('map.list.open')} onPress={onOpenList} />
          <Divider />
          <IconButton
            icon="locate-outline"
            tone="accent"
            label={t('map.locate')}
            aria-busy={isLocating}
            disabled={isLocating}
            onPress={onLocate}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  surface: {
    borderRadius: MIN_TOUCH_SIZE / 2 + 1,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  legendTarget: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'flex-end' },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 6,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  buttons: { marginLeft: 'auto', gap: SPACING.sm },
}));
