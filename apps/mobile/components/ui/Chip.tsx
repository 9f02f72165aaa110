import { heights, radii } from '@headgate/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, useTheme } from '@/contexts/ThemeContext';
import { playSelectionHaptic } from '@/utils/haptics';
import type { IconComponent } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  count?: number | undefined;
  icon?: IconComponent;
  /** Makes the chip a radio button. */
  isSelected?: boolean;
  /** Shows that the chip opens a sheet. */
  hasMenu?: boolean;
  onPress: () => void;
}

export function Chip({ label, count, icon: Icon, isSelected, hasMenu, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={count === undefined ? label : `${label} ${count}`}
      style={styles.target}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {Icon && (
          <View>
            <Icon size={15} color={isSelected ? colors.background : colors.primaryText} />
          </View>
        )}
        <Text variant="control" color={isSelected ? 'background' : 'textSecondary'} numberOfLines={1}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="notice" color={isSelected ? 'progressBackground' : 'textMuted'}>
            {count}
          </Text>
        )}
        {hasMenu && (
          <View>
            <ChevronDown size={15} color={colors.textSecondary} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { minHeight: heights.touchTarget, maxWidth: 260, flexShrink: 1, justifyContent: 'center' },
  chip: {
    minHeight: heights.chip,
    minWidth: heights.touchTarget,
    paddingHorizontal: 13,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  selectedChip: { backgroundColor: colors.text },
}));
