import { spacing } from '@headgate/theme';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useBottomMargin } from '@/hooks/useScreenMargins';
import { ScreenFooter } from './ScreenFooter';
import { Column } from './Stack';
import { StackScreen, type StackScreenProps } from './StackScreen';

/** Keeps the focused field and the footer above the keyboard. */
export function FormScreen({ footer, children, ...props }: StackScreenProps): ReactNode {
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
        <ScreenFooter onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.gutter, paddingTop: 0 } });
