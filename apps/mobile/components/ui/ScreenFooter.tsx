import { spacing } from '@headgate/theme';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { createStyleHook } from '@/contexts/ThemeContext';
import { useBottomMargin } from '@/hooks/useScreenMargins';
import { EdgeFade } from './EdgeFade';
import { Column } from './Stack';

/** The actions that stay below a screen's scrolling content. */
export function ScreenFooter({ children, onLayout }: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  const styles = useStyles();
  return (
    <Column style={[styles.footer, { paddingBottom: useBottomMargin() }]} onLayout={onLayout}>
      <EdgeFade edge="bottom" height={spacing.gutter} style={styles.fade} />
      {children}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  footer: { paddingHorizontal: spacing.gutter, paddingTop: 6, backgroundColor: colors.background },
  fade: { top: -spacing.gutter },
}));
