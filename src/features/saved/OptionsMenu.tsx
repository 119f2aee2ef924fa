import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Panel, RowPanel } from '@/components/Panel';
import { Slider } from '@/components/Slider';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { MAX_THRESHOLD, MIN_THRESHOLD, THRESHOLD_STEP } from '@/domain/reminders/threshold';
import { useRuntime, useSetting } from '@/state/RuntimeContext';
import type { SavedPlace } from '@/state/savedPlaces';
import { usePlanTrip } from '@/state/usePlanTrip';
import { SPACING } from '@/theme/metrics';

import { SaveFailureNotice } from './SaveFailureNotice';
import { ThresholdNotice } from './ThresholdNotice';

interface OptionsMenuProps {
  saved: SavedPlace;
  onRename(): void;
  onDelete(): void;
}

export function OptionsMenu({ saved, onRename, onDelete }: OptionsMenuProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { cancelTrip } = usePlanTrip();
  const { place } = saved;
  const isHome = useSetting('homePlaceId') === place.id;
  // The slider follows the finger without waiting for each write.
  const [selectedThreshold, setSelectedThreshold] = useState<number | null>(null);
  const threshold = selectedThreshold ?? saved.threshold;
  const { mutate: runWrite, isError } = useMutation({
    mutationFn: (write: () => Promise<void>) => write(),
    onError: () => setSelectedThreshold(null),
  });
  const thresholdText = t('saved.options.thresholdValue', { threshold });

  function changeThreshold(value: number): void {
    setSelectedThreshold(value);
    runWrite(() => runtime.saved.save(place, { threshold: value }));
  }

  return (
    <>
      {isError && <SaveFailureNotice />}
      {/* Above the slider, so that the bottom-anchored sheet does not move the slider during a drag. */}
      <ThresholdNotice place={place} threshold={threshold} onChange={changeThreshold} />
      <Panel>
        <View style={styles.heading} aria-hidden>
          <Text>{t('saved.options.threshold')}</Text>
          <Text variant="bodyStrong" tone="accentBright">
            {thresholdText}
          </Text>
        </View>
        <Slider
          label={t('saved.options.threshold')}
          valueText={thresholdText}
          min={MIN_THRESHOLD}
          max={MAX_THRESHOLD}
          step={THRESHOLD_STEP}
          value={threshold}
          onChange={changeThreshold}
        />
        <Text variant="caption" tone="textMuted">
          {t('saved.options.thresholdHint')}
        </Text>
      </Panel>
      <RowPanel>
        <SwitchRow
          icon="home-outline"
          title={t('saved.options.home')}
          subtitle={t('saved.options.homeHint')}
          isOn={isHome}
          onChange={(isOn) =>
            runWrite(() => runtime.settings.update({ homePlaceId: isOn ? place.id : null }))
          }
        />
        <ListRow icon="pencil-outline" title={t('saved.options.rename')} onPress={onRename} />
        {saved.trip && (
          <ListRow
            icon="calendar-clear-outline"
            title={t('saved.options.cancelTrip')}
            accessory={<></>}
            onPress={() => runWrite(() => cancelTrip(place))}
          />
        )}
        <ListRow icon="trash-outline" title={t('common.delete')} onPress={onDelete} />
      </RowPanel>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
});
