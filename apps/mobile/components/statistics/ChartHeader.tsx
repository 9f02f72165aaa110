import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface ChartHeaderProps {
  title: string;
  unit: string;
  /** The time or period that the chart's cursor is on. */
  cursorLabel: string;
  /** Puts the values on their own line, so that the chart does not move when their length changes. */
  isStacked?: boolean;
  /** The values at the cursor. */
  children: ReactNode;
}

export function ChartHeader({ title, unit, cursorLabel, isStacked, children }: ChartHeaderProps): ReactNode {
  return (
    <Column gap={4}>
      <Row justify="space-between">
        <Text role="heading" variant="label">
          {title}
        </Text>
        <Text variant="caption">{unit}</Text>
      </Row>
      <Row wrap gap={0} style={styles.readout}>
        <Text variant="caption" style={isStacked && styles.fullWidth}>
          {cursorLabel}
        </Text>
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  readout: { columnGap: 9, marginBottom: -4 },
  fullWidth: { width: '100%' },
});
