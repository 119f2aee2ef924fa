import { useIsFocused } from '@react-navigation/native';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { useEnvironment, useLocalizer } from '@/state/RuntimeContext';
import { useNightVision } from '@/state/useNightVision';
import { createTheme, ThemeContext, useTheme } from '@/theme/theme';

/** The system's bars cannot be tinted red, so night vision hides them. */
function SystemBars({ isNightVision }: { isNightVision: boolean }): ReactElement {
  return (
    <>
      <StatusBar style="light" hidden={isNightVision} />
      <NavigationBar style="light" hidden={isNightVision} />
    </>
  );
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { isOn: isNightVision } = useNightVision();
  const { language } = useLocalizer();
  const fontScale = useEnvironment((state) => state.preferences.fontScale);
  const theme = useMemo(
    () => createTheme({ isNightVision, language, fontScale }),
    [isNightVision, language, fontScale],
  );
  return (
    <ThemeContext value={theme}>
      <SystemBars isNightVision={isNightVision} />
      {children}
    </ThemeContext>
  );
}

/** Turns one screen red whatever the night-vision setting is. */
export function NightVisionScope({
  isEnabled = true,
  children,
}: {
  isEnabled?: boolean;
  children: ReactNode;
}): ReactElement {
  const outerTheme = useTheme();
  const isFocused = useIsFocused();
  const theme = useMemo(
    () => (isEnabled ? createTheme({ ...outerTheme, isNightVision: true }) : outerTheme),
    [outerTheme, isEnabled],
  );
  return (
    <ThemeContext value={theme}>
      {isEnabled && isFocused && <SystemBars isNightVision />}
      {children}
    </ThemeContext>
  );
}
