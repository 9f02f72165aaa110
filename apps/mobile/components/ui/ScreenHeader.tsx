import { spacing } from '@headgate/theme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text, type TextProps } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string | undefined;
  subtitleColor?: TextProps['color'];
  /** Replaces the back button with a close button that has this label. */
  closeLabel?: string | undefined;
  actions?: ReactNode;
  onBack: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  subtitleColor,
  closeLabel,
  actions,
  onBack,
}: ScreenHeaderProps): ReactNode {
  return (
    <Row style={styles.header}>
      <IconButton icon={closeLabel ? X : ChevronLeft} label={closeLabel ?? 'Back'} onPress={onBack} />
      <Column fill gap={1} style={styles.title}>
        <Text role="heading" variant="headline" numberOfLines={4}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color={subtitleColor} numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingBottom: 12 },
  title: { paddingLeft: 3 },
});
