import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Link } from '@/components/Link';
import { Text } from '@/components/Text';
import { SPACING } from '@/theme/metrics';

interface ParkEntryProps {
  icon: IconName;
  /** In English, as is `description`. */
  title?: string;
  description?: string;
  /** In the app's language. */
  facts?: string;
  link?: { url: string; label: string };
}

/** A row of park content: an alert, a program, a campground or a note. */
export function ParkEntry({ icon, title, description, facts, link }: ParkEntryProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} tone={icon === 'warning-outline' ? 'warning' : 'accent'} />
      <View style={styles.text}>
        {!!title && (
          <Text variant="name" isEnglish>
            {title}
          </Text>
        )}
        {!!facts && <Text variant="caption">{facts}</Text>}
        {!!description && (
          <Text variant={title ? 'caption' : 'body'} tone={title ? 'textMuted' : 'text'} isEnglish>
            {description}
          </Text>
        )}
        {link && <Link {...link} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1, gap: 2 },
});
