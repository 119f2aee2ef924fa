import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps, useErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ICON_FONT } from '@/components/Icon';
import { ThemeProvider } from '@/components/screen/ThemeProvider';
import { ToastProvider } from '@/components/Toast';
import { CrashScreen } from '@/CrashScreen';
import { DEFAULT_SETTINGS } from '@/data/user/settings';
import { createLocalizer } from '@/i18n/localizer';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/services';
import { startForegroundSync } from '@/state/foregroundSync';
import { startOutputSync } from '@/state/outputSync';
import { loadRuntime, type Runtime } from '@/state/runtime';
import { RuntimeProvider } from '@/state/RuntimeProvider';
import { FONTS } from '@/theme/fonts';
import { NIGHT_VISION_PALETTE } from '@/theme/palettes';

interface AppProps {
  services: Services;
  /** Rendered above the screens. */
  children?: ReactNode;
}

function RunningApp({ runtime, children }: { runtime: Runtime; children: ReactNode }): ReactElement {
  useEffect(() => startForegroundSync(runtime), [runtime]);
  useEffect(() => startOutputSync(runtime), [runtime]);
  useEffect(hideSplashScreen, []);
  return (
    <RuntimeProvider runtime={runtime}>
      <ThemeProvider>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <ToastProvider>
            <RootNavigator />
            {children}
          </ToastProvider>
        </ErrorBoundary>
      </ThemeProvider>
    </RuntimeProvider>
  );
}

/** Renders nothing until the settings are read, so the first frame already has the right theme. */
function RuntimeLoader({ services, children }: AppProps): ReactElement | null {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    Promise.all([loadRuntime(services), loadFonts({ ...FONTS, ...ICON_FONT })]).then(
      ([loaded]) => setRuntime(loaded),
      showBoundary,
    );
  }, [services, showBoundary]);
  return runtime && <RunningApp runtime={runtime}>{children}</RunningApp>;
}

/** Shown when the databases cannot be opened. Without settings it uses the system's language. */
function StartupFailure({ services, ...fallbackProps }: AppProps & FallbackProps): ReactElement {
  const [{ i18n }] = useState(() => createLocalizer(DEFAULT_SETTINGS, services.system.getPreferences()));
  useEffect(hideSplashScreen, []);
  return (
    <I18nextProvider i18n={i18n}>
      <CrashScreen {...fallbackProps} />
    </I18nextProvider>
  );
}

export function App({ services, children }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary fallbackRender={(props) => <StartupFailure services={services} {...props} />}>
          <RuntimeLoader services={services}>{children}</RuntimeLoader>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: NIGHT_VISION_PALETTE.background } });
