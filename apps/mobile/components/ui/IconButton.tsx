import { heights, radii } from '@headgate/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, useTheme } from '@/contexts/ThemeContext';
import type { IconComponent } from './icons';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconComponent;
  label: string;
  isLabelVisible?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  isLabelVisible,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, isLabelVisible && styles.labelled, style]}
    >
      <View>
        <Icon size={isLabelVisible ? 17 : 20} color={colors.text} />
      </View>
      {isLabelVisible && <Text variant="control">{label}</Text>}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    minWidth: heights.touchTarget,
    minHeight: heights.touchTarget,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
  },
  labelled: { flexShrink: 1, paddingHorizontal: 14 },
}));
