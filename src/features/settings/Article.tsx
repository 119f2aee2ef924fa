import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { BackBar } from '@/components/screen/BackBar';
import { Screen } from '@/components/screen/Screen';
import { ScreenTitle } from '@/components/screen/ScreenTitle';
import { Text } from '@/components/Text';
import { SPACING } from '@/theme/metrics';

/** A page of reading under Settings. */
export function Article({
  title,
  intro,
  children,
}: {
  title: string;
  intro?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Screen header={<BackBar />}>
      <ScreenTitle title={title} />
      {intro && <Text tone="textMuted">{intro}</Text>}
      {children}
    </Screen>
  );
}

interface TopicProps {
  icon?: IconName;
  title: string;
  text: string;
  children?: ReactNode;
}

export function Topic({ icon, title, text, children }: TopicProps): ReactElement {
  return (
    // Focusable, so that a keyboard can scroll a page that has no other control.
    <Panel tabIndex={0}>
      <View style={styles.heading}>
        {icon && <Icon name={icon} size={18} tone="accent" />}
        <Text variant="name" role="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text tone="textMuted">{text}</Text>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
