import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, type Ref, useContext, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SCREEN_PADDING, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { Backdrop } from './Backdrop';

interface ScreenFrameProps {
  /** A `BrandBar` or `BackBar`, fixed above the content. */
  header?: ReactNode;
  children: ReactNode;
}

/** The space that scrolling content leaves for the tab bar or the home indicator. */
export function useBottomInset(): number {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  return (tabBarHeight ?? insets.bottom) + SPACING.lg;
}

/** The backdrop, safe area and keyboard avoidance of a screen that brings its own list. */
export function ScreenFrame({ header, children }: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.fill}>
      <Backdrop />
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <View style={{ paddingTop: insets.top }}>{header}</View>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

interface ScreenProps extends ScreenFrameProps {
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
}

/** A scrolling screen whose children are stacked with the standard gap. */
export function Screen({ header, onRefresh, scrollRef, children }: ScreenProps): ReactElement {
  const { colors, isNightVision } = useTheme();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <ScreenFrame header={header}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={!isNightVision}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={handleRefresh}
              tintColor={colors.accent}
              colors={[colors.accent]}
              progressBackgroundColor={colors.surfaceRaised}
            />
          )
        }
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, gap: SPACING.md },
});
