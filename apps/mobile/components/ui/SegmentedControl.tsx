import { heights, radii } from '@headgate/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '@/contexts/ThemeContext';
import { playSelectionHaptic } from '@/utils/haptics';
import type { ChoiceProps } from './ChipGroup';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          style={styles.target}
          onPress={() => {
            playSelectionHaptic();
            onChange(option.value);
          }}
        >
          <View style={[styles.segment, option.value === value && styles.selectedSegment]}>
            <Text
              variant="control"
              color={option.value === value ? 'background' : 'textMuted'}
              numberOfLines={1}
            >
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: { flexGrow: 1, minHeight: heights.touchTarget, marginVertical: -1, justifyContent: 'center' },
  segment: {
    minHeight: heights.chip,
    paddingHorizontal: 12,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  selectedSegment: { backgroundColor: colors.text },
}));
