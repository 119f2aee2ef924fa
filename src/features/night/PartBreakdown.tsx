import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RowPanel } from '@/components/Panel';
import { PART_ICONS } from '@/components/score/CapLine';
import { describeDipperCount, DipperCount } from '@/components/score/DipperCount';
import { PartBar, SCORE_PARTS } from '@/components/score/PartBars';
import { Text } from '@/components/Text';
import type { Place } from '@/domain/place';
import type { NightScore } from '@/domain/scoring/types';
import { explainPart, explainTotal } from '@/i18n/nightText';
import { useLocalizer } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';

/** Each part with the numbers behind it, and how the parts give the total. */
export function PartBreakdown({ place, score }: { place: Place; score: NightScore }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  return (
    <RowPanel>
      {SCORE_PARTS.map((part) => {
        const isCap = score.capPart === part;
        const name = t(`night.parts.name.${part}`);
        const explanation = explainPart(localizer, place, score, part);
        return (
          <View
            key={part}
            accessible
            role="group"
            aria-label={t('score.partSpoken', { part: name, value: score[part], fact: explanation })}
            style={styles.part}
          >
            <View style={styles.row}>
              <Icon name={PART_ICONS[part]} size={17} tone={isCap ? 'warning' : 'accent'} />
              <Text variant="name" style={styles.fill}>
                {name}
              </Text>
              <Text variant="captionStrong" tone={isCap ? 'warning' : 'text'}>
                {t('night.parts.value', { value: score[part] })}
              </Text>
            </View>
            <PartBar score={score} part={part} />
            <Text variant="caption" tone="textMuted">
              {explanation}
            </Text>
          </View>
        );
      })}
      <Text variant="caption" style={styles.part}>
        {explainTotal(localizer, score)}
      </Text>
      <View style={[styles.part, styles.row]}>
        <Text variant="caption" tone="textMuted" style={styles.fill}>
          {describeDipperCount(localizer, score, place.lat)}
        </Text>
        <DipperCount score={score} lat={place.lat} />
      </View>
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  part: { gap: SPACING.sm, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
});
