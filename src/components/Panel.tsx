import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { Touchable } from './Touchable';

interface PanelProps extends ViewProps {
  /** The gold border that marks a screen's primary panel. */
  isPrimary?: boolean;
  onPress?: () => void;
}

export function Panel({ isPrimary, onPress, style, ...props }: PanelProps): ReactElement {
  const styles = useStyles();
  const panelStyle = [styles.panel, isPrimary && styles.primary, style];
  return onPress ? (
    <Touchable style={panelStyle} onPress={onPress} {...props} />
  ) : (
    <View style={panelStyle} {...props} />
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A panel of rows with a hairline between them. */
export function RowPanel({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Panel style={styles.rows}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    padding: SPACING.lg,
    gap: SPACING.xs,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  primary: { borderColor: colors.accentBorder },
  rows: { paddingVertical: SPACING.xs, gap: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
