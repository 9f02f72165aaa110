import { getToneColor, radii, spacing, type Tone } from '@headgate/theme';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyleHook, useTheme } from '@/contexts/ThemeContext';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Colours the border. */
  tone?: Tone | undefined;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, tone, onPress, style }: CardProps): ReactNode {
  const { colors } = useTheme();
  const cardStyle = [useStyles().card, tone && { borderColor: getToneColor(colors, tone) }, style];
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
}));
