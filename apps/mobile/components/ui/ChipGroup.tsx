import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from './Chip';
import { ChipScroller } from './ChipScroller';
import { Row } from './Stack';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  /** Scrolls sideways through the screen's gutters instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: ChipGroupProps<Value>): ReactNode {
  const group = (
    <Row role="radiogroup" aria-label={label} gap={0} wrap={!isScrollable} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          count={option.count}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  return isScrollable ? <ChipScroller>{group}</ChipScroller> : group;
}

const styles = StyleSheet.create({ group: { columnGap: 6 } });
