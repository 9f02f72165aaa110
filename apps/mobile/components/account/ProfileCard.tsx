import { formatInitials, roleLabels } from '@headgate/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AccentSurface } from '@/components/ui/AccentSurface';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/contexts/SessionContext';

export function ProfileCard(): ReactNode {
  const { displayName, email, role } = useProfile();
  return (
    <Card>
      <Row gap={14}>
        <AccentSurface style={styles.avatar}>
          <Text variant="number" color="onPrimary" maxFontSizeMultiplier={1}>
            {formatInitials(displayName)}
          </Text>
        </AccentSurface>
        <Column fill gap={3}>
          <Row gap={4} justify="space-between" wrap>
            <Text variant="headline">{displayName}</Text>
            <Badge tone="primary" label={roleLabels[role]} />
          </Row>
          <Text variant="caption">{email}</Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: { width: 52, height: 52, borderRadius: 26, alignItems: 'center', justifyContent: 'center' },
});
