import { heights, spacing } from '@headgate/theme';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the distance from the screen's top edge to its header. */
export function useTopMargin(): number {
  return Math.max(useSafeAreaInsets().top, 12) + 8;
}

/** Returns the distance from the screen's bottom edge to floating bars, sheets and footers. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, 14);
}

/** Returns the height at the bottom that the home bar and, inside a tab, the tab bar cover. */
export function useBottomInset(): number {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return useBottomMargin() + (isInTab ? heights.tabBar + spacing.gap : 0);
}
