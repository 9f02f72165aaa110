import { radii } from '@headgate/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Row } from './Stack';
import { Text } from './Text';

/** A row of small cards, each with a label and a short value. */
export function FactTiles({ facts }: { facts: Record<string, string> }): ReactNode {
  return (
    <Row gap={7} align="stretch">
      {Object.entries(facts).map(([label, value]) => (
        <Card key={label} style={styles.tile}>
          <Text variant="caption">{label}</Text>
          <Text variant="control" numberOfLines={3}>
            {value}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, gap: 4, padding: 12, borderRadius: radii.notice } });
