import { heights } from '@headgate/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { Badge, type BadgeProps } from './Badge';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardHeaderProps {
  title: string;
  subtitle: string;
  badge: BadgeProps;
  action?: ReactNode;
  onPress: () => void;
}

/** A name that links to its detail screen, with a status badge. */
export function CardHeader({ title, subtitle, badge, action, onPress }: CardHeaderProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row>
      <Touchable style={styles.link} onPress={onPress}>
        <Row gap={2}>
          <Text variant="headline">{title}</Text>
          <View>
            <ChevronRight size={18} color={colors.textMuted} />
          </View>
        </Row>
        <Text variant="caption">{subtitle}</Text>
      </Touchable>
      <Badge {...badge} />
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, minHeight: heights.touchTarget, justifyContent: 'center', gap: 2 },
});
