import { radii } from '@headgate/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Row } from './Stack';
import { Text } from './Text';

/** A row of small cards, each with a label and a value. A long value takes its own row. */
export function FactTiles({ facts }: { facts: Record<string, string> }): ReactNode {
  return (
    <Row gap={7} align="stretch" wrap>
      {Object.entries(facts).map(([label, value]) => (
        <Card key={label} style={styles.tile}>
          <Text variant="caption">{label}</Text>
          <Text variant="control">{value}</Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '31%', maxWidth: '100%', gap: 4, padding: 12, borderRadius: radii.notice },
});
