import { spacing } from '@headgate/theme';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** A row of chips that scrolls sideways through the screen's gutters. */
export function ChipScroller({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.gutter, flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.gutter, gap: 6 },
});
