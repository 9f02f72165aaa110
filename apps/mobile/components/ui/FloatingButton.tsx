import { radii, spacing } from '@headgate/theme';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useBottomInset } from '@/hooks/useScreenMargins';
import { Button, type ButtonProps } from './Button';

/** The screen's `ScreenList` needs `hasFloatingButton`. */
export function FloatingButton(props: Pick<ButtonProps, 'label' | 'onPress'>): ReactNode {
  return <Button {...props} icon={Plus} style={[styles.button, { bottom: useBottomInset() }]} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    zIndex: 1,
    right: spacing.gutter,
    borderRadius: radii.pill,
    boxShadow: '0 10px 24px rgba(0,0,0,0.25)',
  },
});
