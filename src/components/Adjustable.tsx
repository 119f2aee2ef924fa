import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface AdjustableProps extends ViewProps {
  label: string;
  /** What a screen reader says for the current value. */
  valueText: string;
  index: number;
  count: number;
  onChange(index: number): void;
}

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEP_BY_INPUT: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

/** Presents its children as one control that a screen reader or arrow keys step through `count` values. */
export function Adjustable({
  label,
  valueText,
  index,
  count,
  onChange,
  ...props
}: AdjustableProps): ReactElement {
  function handleInput(input: string): void {
    const nextIndex = index + (STEP_BY_INPUT[input] ?? 0);
    if (nextIndex !== index && nextIndex >= 0 && nextIndex < count) onChange(nextIndex);
  }

  // React Native delivers hardware key events to views, but its TypeScript types omit the prop.
  const keyboardProps = {
    onKeyDown: (event: { nativeEvent: { key: string } }) => handleInput(event.nativeEvent.key),
  };

  return (
    <View
      accessible
      tabIndex={0}
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count - 1}
      aria-valuenow={index}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={(event) => handleInput(event.nativeEvent.actionName)}
      // Without a handler, VoiceOver's double tap lands in the middle of the control and changes its value.
      onAccessibilityTap={() => undefined}
      {...keyboardProps}
      {...props}
    />
  );
}
