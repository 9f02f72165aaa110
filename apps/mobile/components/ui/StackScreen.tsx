import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface StackScreenProps extends Omit<ScreenHeaderProps, 'onBack'> {
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function StackScreen({ footer, children, ...headerProps }: StackScreenProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader {...headerProps} onBack={() => navigation.goBack()} />
      {children}
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </Screen>
  );
}
