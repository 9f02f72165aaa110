import { spacing } from '@headgate/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useBottomMargin } from '@/hooks/useScreenMargins';
import { Screen } from './Screen';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Column } from './Stack';

export interface StackScreenProps extends Omit<ScreenHeaderProps, 'onBack'> {
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function StackScreen({ footer, children, ...headerProps }: StackScreenProps): ReactNode {
  const navigation = useNavigation();
  const paddingBottom = useBottomMargin();
  return (
    <Screen>
      <ScreenHeader {...headerProps} onBack={() => navigation.goBack()} />
      {children}
      {footer && <Column style={[styles.footer, { paddingBottom }]}>{footer}</Column>}
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gap } });
