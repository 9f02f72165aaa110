import { spacing } from '@headgate/theme';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useBottomMargin } from '@/hooks/useScrollProps';
import { IconButton } from './IconButton';
import { Screen } from './Screen';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface StackScreenProps {
  title: string;
  subtitle?: string | undefined;
  /** Shows a close button instead of a back button. */
  isDismissible?: boolean;
  actions?: ReactNode;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function StackScreen({
  title,
  subtitle,
  isDismissible,
  actions,
  footer,
  children,
}: StackScreenProps): ReactNode {
  const navigation = useNavigation();
  const paddingBottom = useBottomMargin();
  return (
    <Screen>
      <Row style={styles.header}>
        <IconButton
          icon={isDismissible ? X : ChevronLeft}
          label={isDismissible ? 'Close form' : 'Back'}
          onPress={() => navigation.goBack()}
        />
        <Column fill gap={1} style={styles.title}>
          <Text role="heading" variant="headline" numberOfLines={4}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Column>
        {actions}
      </Row>
      {children}
      {footer && <Column style={[styles.footer, { paddingBottom }]}>{footer}</Column>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingBottom: 12 },
  title: { paddingLeft: 3 },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gap },
});
