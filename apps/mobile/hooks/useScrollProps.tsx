import { heights, spacing } from '@headgate/theme';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { useBottomInset } from './useScreenMargins';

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
