import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';

/** A card of `ListRow`s. Each row draws its top divider; the first one is clipped. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.clip}>
        <View style={styles.rows}>{children}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  clip: { overflow: 'hidden' },
  rows: { marginTop: -1 },
});
