import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { getScoreBand } from '@/domain/scoring/rating';
import type { NightScore } from '@/domain/scoring/types';
import { createStyles, useTheme } from '@/theme/theme';

const MIN_BAR_HEIGHT = 7;
const MAX_BAR_HEIGHT = 56;
const STAR_SIZE = 9;
const CURSOR_PADDING = 4;

interface TimelineBarProps {
  score: NightScore;
  isCurrent: boolean;
  isBest: boolean;
}

/** One night: a filled bar where the forecast counts, and an outline for usual clouds. */
export const TimelineBar = memo(function TimelineBar({
  score,
  isCurrent,
  isBest,
}: TimelineBarProps): ReactElement {
  const styles = useStyles();
  const color = useTheme().colors.score[getScoreBand(score.total)];
  const bar = {
    height: MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * score.total) / 100,
    borderColor: color,
    backgroundColor: score.cloudSource === 'usual' ? undefined : color,
  };
  return (
    <View style={styles.column}>
      {isCurrent && <View style={styles.cursor} />}
      {isBest && <Icon name="star" size={STAR_SIZE} tone="accent" />}
      <View style={[styles.bar, bar]} />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  column: {
    flex: 1,
    height: MAX_BAR_HEIGHT + STAR_SIZE + 3 * CURSOR_PADDING,
    paddingBottom: CURSOR_PADDING,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1.5,
    right: -1.5,
    borderRadius: 7,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.selection,
  },
  bar: { width: '68%', borderRadius: 4, borderWidth: 1 },
}));
