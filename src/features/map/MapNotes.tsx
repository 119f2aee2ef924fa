import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/Notice';
import { ForecastNotice } from '@/components/score/ForecastNotice';
import { Text } from '@/components/Text';
import { useFailureToast } from '@/components/Toast';
import type { Place } from '@/domain/place';
import { joinFacts } from '@/i18n/joinText';
import { useEnvironment, useServices, useSetting } from '@/state/RuntimeContext';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import type { LocationProblem } from './useDevicePosition';
import type { TileLoader } from './useTileStatus';

interface MapNotesProps {
  tileLoader: TileLoader;
  isWideView: boolean;
  locationProblem: LocationProblem | null;
  selectedPlace: Place | null;
  /** Represents the places in view in the forecast notice. */
  noticePlace: Place | undefined;
  onRetryForecasts(): Promise<void>;
}

/** What the user should know about the map, the forecasts and the position. */
export function MapNotes(props: MapNotesProps): ReactElement {
  const { tileLoader, isWideView, locationProblem, selectedPlace, noticePlace, onRetryForecasts } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const { system } = useServices();
  const reportFailure = useFailureToast();
  const isForecastOn = useSetting('feeds').forecast;
  const isOnline = useEnvironment((state) => state.isOnline);
  const needsZoom = isWideView && isForecastOn && isOnline;
  const forecastPlace = selectedPlace ?? (needsZoom ? undefined : noticePlace);
  const { status } = tileLoader;
  const note = joinFacts(
    status !== 'loaded' && status !== 'timedOut' && t(`map.note.${status}`),
    needsZoom && t('map.note.wideView'),
  );

  return (
    <>
      {note !== '' && (
        <Text variant="micro" tone="textMuted" maxScale={1.5} isCentered style={styles.note}>
          {note}
        </Text>
      )}
      {status === 'timedOut' && (
        <View style={styles.backing}>
          <Notice
            icon="map-outline"
            message={t('map.note.timedOut')}
            action={{ label: t('common.retry'), onPress: tileLoader.retry }}
          />
        </View>
      )}
      <View style={styles.backing} aria-live="polite">
        {locationProblem ? (
          <Notice
            icon="navigate-outline"
            isWarning
            message={t(locationProblem === 'denied' ? 'map.locationDenied' : 'map.locationUnavailable')}
            action={{
              label: t('common.openSystemSettings'),
              onPress: () => reportFailure(system.openSettings()),
            }}
          />
        ) : (
          forecastPlace && <ForecastNotice place={forecastPlace} onRetry={onRetryForecasts} />
        )}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  note: {
    alignSelf: 'center',
    paddingVertical: 3,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  backing: { borderRadius: RADIUS.button, backgroundColor: colors.surface },
}));
