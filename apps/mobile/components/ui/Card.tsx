import { getToneColor, radii, spacing, type Tone } from '@headgate/theme';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyleHook, useTheme } from '@/contexts/ThemeContext';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Colours the border. */
  tone?: Tone | undefined;
  /** Adds the gap below an item of a `ScreenList`. */
  isListItem?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, tone, isListItem, onPress, style }: CardProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    isListItem && styles.listItem,
    tone && { borderColor: getToneColor(colors, tone) },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    padding: spacing.cardPadding,
    gap: spacing.gap,
  },
  listItem: { marginBottom: spacing.gap, paddingVertical: 13 },
}));
