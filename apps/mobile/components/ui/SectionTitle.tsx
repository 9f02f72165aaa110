import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="overline" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { paddingTop: 8, paddingHorizontal: 6 } });
