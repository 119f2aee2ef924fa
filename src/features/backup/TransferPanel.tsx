import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Divider, Panel } from '@/components/Panel';
import { Text } from '@/components/Text';
import { joinSpoken } from '@/i18n/joinText';
import { useLocalizer } from '@/state/RuntimeContext';
import { useAnnouncement } from '@/state/useAnnouncement';
import { SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import type { Transfer } from './useTransfer';

const ICONS = { export: 'share-outline', import: 'download-outline' } as const;

function Progress({ label, percent }: { label: string; percent: number }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.progress}>
      <Text variant="bodyStrong">{label}</Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

function Outcome({ lines, isFailure }: { lines: string[]; isFailure: boolean }): ReactElement {
  const styles = useStyles();
  const spokenText = joinSpoken(...lines);
  useAnnouncement(spokenText);
  return (
    <View style={styles.row}>
      <Icon
        name={isFailure ? 'alert-circle-outline' : 'checkmark-circle-outline'}
        tone={isFailure ? 'warning' : 'accent'}
      />
      <View style={styles.lines}>
        {lines.map((line, index) => (
          <Text
            key={line}
            variant={index === 0 ? 'bodyStrong' : 'caption'}
            tone={index === 0 ? 'text' : 'textMuted'}
          >
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface TransferPanelProps {
  kind: 'export' | 'import';
  transfer: Pick<Transfer<unknown>, 'state' | 'cancel'>;
  /** The result or the problem of the finished transfer, headline first. */
  outcomeLines: string[] | null;
  isDisabled: boolean;
  onStart(): void;
  /** Further actions. */
  children?: ReactNode;
}

export function TransferPanel({
  kind,
  transfer: { state, cancel },
  outcomeLines,
  isDisabled,
  onStart,
  children,
}: TransferPanelProps): ReactElement {
  const styles = useStyles();
  const { t, formatPercent } = useLocalizer();
  return (
    <Panel isPrimary={kind === 'export'} style={styles.panel}>
      <View style={styles.lines}>
        <Text variant="headline" role="heading">
          {t(`backup.${kind}.title`)}
        </Text>
        <Text>{t(`backup.${kind}.message`)}</Text>
        <Text variant="caption" tone="textMuted">
          {t(`backup.${kind}.caution`)}
        </Text>
      </View>
      {state.status !== 'idle' && <Divider />}
      {outcomeLines && <Outcome lines={outcomeLines} isFailure={state.status === 'failed'} />}
      {state.status === 'running' && (
        <>
          <Progress
            label={t(`backup.${kind}.running`, { percent: formatPercent(state.percent) })}
            percent={state.percent}
          />
          <Text variant="caption" tone="textMuted">
            {t('backup.keepOpen')}
          </Text>
        </>
      )}
      {/* One element in both states, so that it keeps the screen reader's focus. */}
      {state.status === 'running' ? (
        <Button variant="secondary" label={t('common.cancel')} onPress={cancel} />
      ) : (
        <Button
          variant={kind === 'export' ? 'primary' : 'secondary'}
          icon={ICONS[kind]}
          label={t(`backup.${kind}.action`)}
          disabled={isDisabled}
          onPress={onStart}
        />
      )}
      {children}
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.sm },
  lines: { flexShrink: 1, gap: SPACING.xs },
  progress: { gap: SPACING.sm },
  track: { height: 6, borderRadius: 3, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: '100%', backgroundColor: colors.accent },
}));
