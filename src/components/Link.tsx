import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/state/RuntimeContext';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { Text, type TextProps } from './Text';
import { useFailureToast } from './Toast';
import { Touchable } from './Touchable';

interface LinkProps extends Pick<TextProps, 'variant' | 'tone' | 'isEnglish' | 'isCentered' | 'maxScale'> {
  url: string;
  label: string;
}

/** Opens a web page in the system's browser. */
export function Link({
  url,
  label,
  variant = 'caption',
  tone = 'accent',
  ...textProps
}: LinkProps): ReactElement {
  const { system } = useServices();
  const reportFailure = useFailureToast();
  return (
    <Touchable role="link" onPress={() => reportFailure(system.openUrl(url))} style={styles.target}>
      <Text variant={variant} tone={tone} {...textProps} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center', alignSelf: 'flex-start' },
  label: { textDecorationLine: 'underline' },
});
