import { radii } from '@headgate/theme';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { createStyleHook } from '@/contexts/ThemeContext';
import { useTopMargin, useBottomMargin } from '@/hooks/useScreenMargins';
import { Column } from './Stack';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  subtitle?: string | undefined;
  onClose: () => void;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  /** Set it when `children` contain their own list. */
  hasOwnScrolling?: boolean;
  children?: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  footer,
  hasOwnScrolling,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const margins = { marginTop: useTopMargin(), marginBottom: useBottomMargin() - 6 };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.sheet, margins]}>
          <View style={styles.handle} />
          <Column gap={4}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
          </Column>
          {hasOwnScrolling ? (
            children
          ) : (
            <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
              <Column gap={12}>{children}</Column>
            </ScrollView>
          )}
          {footer}
        </View>
        <Pressable role="button" aria-label="Dismiss" style={StyleSheet.absoluteFill} onPress={onClose} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    marginHorizontal: 8,
    padding: 20,
    paddingTop: 12,
    gap: 14,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.progressBackground,
  },
}));
