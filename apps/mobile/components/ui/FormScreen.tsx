import { spacing } from '@headgate/theme';
import { type ReactNode, useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { createStyleHook } from '@/contexts/ThemeContext';
import { useBottomMargin } from '@/hooks/useScreenMargins';
import { Column } from './Stack';
import { StackScreen, type StackScreenProps } from './StackScreen';

/** Keeps the focused field and the footer above the keyboard. */
export function FormScreen({ footer, children, ...props }: StackScreenProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomMargin();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <StackScreen {...props} closeLabel="Close form">
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + 32}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      >
        <Column style={styles.content}>{children}</Column>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: paddingBottom - spacing.gap }}>
        <Column
          style={[styles.footer, { paddingBottom }]}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </Column>
      </KeyboardStickyView>
    </StackScreen>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gap, backgroundColor: colors.background },
}));
