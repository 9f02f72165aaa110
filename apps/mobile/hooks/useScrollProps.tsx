import { heights, spacing } from '@headgate/theme';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useQueryClient } from '@tanstack/react-query';
import { useContext, useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/contexts/ThemeContext';

/** Returns the distance from the screen's bottom edge to floating bars, sheets and footers. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, 14);
}

/** Returns the height at the bottom that the home bar and, inside a tab, the tab bar cover. */
export function useBottomInset(): number {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return useBottomMargin() + (isInTab ? heights.tabBar + spacing.gap : 0);
}

type ScrollProps = Pick<
  ScrollViewProps,
  'refreshControl' | 'keyboardShouldPersistTaps' | 'showsVerticalScrollIndicator'
> & {
  contentContainerStyle: { paddingHorizontal: number; paddingBottom: number };
};

/** Returns the gutters, bottom clearance and pull to refresh of a screen's main list or scroll view. */
export function useScrollProps({ hasFloatingButton = false } = {}): ScrollProps {
  const queryClient = useQueryClient();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const paddingBottom = useBottomInset() + spacing.gap + (hasFloatingButton ? heights.button : 0);

  function refreshQueries(): void {
    setIsRefreshing(true);
    void queryClient.invalidateQueries().finally(() => setIsRefreshing(false));
  }

  return {
    contentContainerStyle: { paddingHorizontal: spacing.gutter, paddingBottom },
    keyboardShouldPersistTaps: 'handled',
    showsVerticalScrollIndicator: false,
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshQueries}
        tintColor={colors.textMuted}
        colors={[colors.primaryText]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}
