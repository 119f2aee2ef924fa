import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/state/RuntimeContext';
import { RADIUS, SCREEN_PADDING, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { Text } from './Text';

const TOAST_DURATION_MS = 5_000;

const ToastContext = createContext<(message: string) => void>(() => undefined);

/** Returns a function that shows and announces a short message. An open `Sheet` covers it. */
export function useToast(): (message: string) => void {
  return useContext(ToastContext);
}

/** Returns a function that tells the user when `action`, such as a save, is rejected. */
export function useFailureToast(): (action: Promise<unknown>) => void {
  const showToast = useToast();
  const { t } = useTranslation();
  return useCallback(
    (action) => void action.catch(() => showToast(t('common.actionFailed'))),
    [showToast, t],
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { system } = useServices();
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return undefined;
    system.announce(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, system]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View role="status" style={[styles.toast, { bottom: insets.bottom + TAB_BAR_CLEARANCE }]}>
          <Text isCentered>{toast.message}</Text>
        </View>
      )}
    </ToastContext>
  );
}

const TAB_BAR_CLEARANCE = 72;

const useStyles = createStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    padding: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.surfaceRaised,
    pointerEvents: 'none',
  },
}));
