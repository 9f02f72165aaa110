import { palettes, radii, spacing } from '@headgate/theme';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FixedScheme } from '@/contexts/ThemeContext';
import { Badge, type BadgeProps } from './Badge';
import { Glow } from './Glow';
import { Row } from './Stack';
import { Text } from './Text';

interface SummaryCardProps {
  title?: string;
  badge?: BadgeProps | undefined;
}

/** The screen's one accent card. Use `text` or `textSecondary` on it; `textMuted` lacks contrast. */
export function SummaryCard({ title, badge, children }: PropsWithChildren<SummaryCardProps>): ReactNode {
  return (
    <View style={styles.card}>
      <View style={styles.decoration}>
        <Glow color="#FFFFFF" opacity={0.55} size={300} top={-190} right={-60} />
        <View style={styles.ring} />
      </View>
      <FixedScheme scheme="light">
        {title !== undefined && (
          <Row justify="space-between">
            <Text variant="overline" color="textSecondary">
              {title}
            </Text>
            <FixedScheme scheme="dark">{badge && <Badge {...badge} variant="opaque" />}</FixedScheme>
          </Row>
        )}
        {children}
      </FixedScheme>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: palettes.light.primary,
    borderRadius: radii.summary,
    padding: spacing.gutter,
    gap: spacing.gap,
  },
  decoration: { position: 'absolute', inset: 0, borderRadius: radii.summary, overflow: 'hidden' },
  ring: {
    position: 'absolute',
    top: 8,
    right: -40,
    width: 150,
    height: 150,
    borderRadius: 75,
    borderWidth: 1,
    borderColor: palettes.light.border,
  },
});
