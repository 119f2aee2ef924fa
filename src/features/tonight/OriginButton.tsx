import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Place } from '@/domain/place';
import { joinFacts } from '@/i18n/joinText';
import { describePlaceName } from '@/i18n/placeText';
import { useLocalizer, useSetting } from '@/state/RuntimeContext';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

/** Shows where Tonight searches from, and opens the screen that changes it. */
export function OriginButton({ origin }: { origin: Place }): ReactElement {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const place = describePlaceName(localizer, origin);
  const radius = localizer.formatDistance(useSetting('radiusKm'));
  const isFollowingDevice = useSetting('origin')?.placeId === null;
  return (
    <Touchable
      aria-label={localizer.t('tonight.changeOrigin', { place, radius })}
      onPress={() => navigation.navigate('Origin')}
      style={styles.button}
    >
      <Icon name={isFollowingDevice ? 'navigate-outline' : 'location-outline'} size={14} />
      <Text variant="caption" tone="textMuted" style={styles.label}>
        {joinFacts(place, radius)}
      </Text>
      <Icon name="chevron-down" size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    marginBottom: -SPACING.md,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
