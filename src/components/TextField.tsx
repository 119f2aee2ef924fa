import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '@/state/useAnnouncement';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createStyles, useTheme } from '@/theme/theme';
import { getTextStyle } from '@/theme/typography';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
}

function Input({ label, style, ...props }: InputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      keyboardAppearance="dark"
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      style={[styles.input, style]}
      {...props}
    />
  );
}

/** A labelled input with its error or hint below it. */
export function TextField({
  error,
  hint,
  ...props
}: InputProps & { error?: string | null; hint?: string }): ReactElement {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="caption" tone="textMuted" aria-hidden>
        {props.label}
      </Text>
      <View style={[styles.box, !!error && styles.invalid]}>
        <Input {...props} />
      </View>
      {!!(error ?? hint) && (
        <Text variant="caption" tone={error ? 'warning' : 'textMuted'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

export function SearchField(
  props: InputProps & { value: string; onChangeText(text: string): void },
): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.box, styles.searchBox]}>
      <Icon name="search-outline" size={18} />
      <Input
        placeholder={isLargeText ? t('common.search.shortLabel') : props.label}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        {...props}
      />
      {props.value !== '' && (
        <IconButton icon="close-circle" label={t('common.clear')} onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, language, fontScale }) => ({
  field: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  searchBox: { paddingLeft: SPACING.md },
  invalid: { borderColor: colors.warning },
  input: {
    ...getTextStyle('body', language, fontScale),
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE + 2,
    padding: SPACING.md,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
