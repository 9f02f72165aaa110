import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { useInputStyles } from './Field';
import type { IconComponent } from './icons';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerButtonProps {
  label: string;
  value: string;
  /** Muted text after the value. */
  detail?: string | undefined;
  icon?: IconComponent;
  hasMenu?: boolean;
  isInvalid?: boolean;
  onPress: () => void;
}

/** An input-like button that shows a chosen value and opens its picker. */
export function PickerButton({
  label,
  value,
  detail,
  icon: Icon,
  hasMenu,
  isInvalid,
  onPress,
}: PickerButtonProps): ReactNode {
  const inputStyles = useInputStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      style={[inputStyles.box, { paddingVertical: 4 }, isInvalid && inputStyles.invalidBox]}
      onPress={onPress}
    >
      {Icon && (
        <View>
          <Icon size={17} color={colors.primaryText} />
        </View>
      )}
      <Column fill>
        <Text variant="item">{value}</Text>
      </Column>
      {detail !== undefined && <Text variant="caption">{detail}</Text>}
      {hasMenu && <ChevronDown size={18} color={colors.textMuted} />}
    </Touchable>
  );
}
