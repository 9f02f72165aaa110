import { getToneTint, heights, radii } from '@headgate/theme';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createStyleHook, useTheme } from '@/contexts/ThemeContext';
import { AccentSurface } from './AccentSurface';
import type { IconComponent } from './icons';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconComponent;
  variant?: 'primary' | 'secondary' | 'danger';
  isCompact?: boolean;
  isLoading?: boolean;
  /** Share of the row's width. */
  flex?: number;
}

const contentColors = { primary: 'onPrimary', secondary: 'text', danger: 'danger' } as const;

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isCompact,
  isLoading,
  flex,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = useTheme().colors[contentColors[variant]];
  const Surface = variant === 'primary' ? AccentSurface : View;
  return (
    <Touchable
      aria-label={label}
      {...props}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[{ flex, borderRadius: radii.pill }, style]}
    >
      <Surface
        style={[styles.surface, isCompact && styles.compact, variant !== 'primary' && styles[variant]]}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          Icon && <Icon size={18} color={color} />
        )}
        <Text variant={isCompact ? 'control' : 'label'} color={contentColors[variant]} isCentered>
          {label}
        </Text>
      </Surface>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  surface: {
    minHeight: heights.button,
    borderRadius: radii.pill,
    paddingHorizontal: 18,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: heights.touchTarget, paddingHorizontal: 13, gap: 6 },
  secondary: { backgroundColor: colors.surfaceRaised, borderWidth: 1, borderColor: colors.border },
  danger: {
    backgroundColor: getToneTint(colors, 'danger'),
    borderWidth: 1,
    borderColor: `${colors.danger}55`,
  },
}));
