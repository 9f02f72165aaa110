import type { LocationFix } from '@headgate/domain';
import { getToneTint, radii } from '@headgate/theme';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createStyleHook } from '@/contexts/ThemeContext';
import type { DisplayedPoint } from '@/hooks/useOrderProgress';

interface OpenPointRowProps {
  point: DisplayedPoint;
  /** The number on the point's map marker. */
  pointNumber: number;
  subtitle: string;
  /** The current fix, if it allows a check-in here. */
  allowedFix?: LocationFix;
  /** Omitted unless the user is working on this order. */
  onCheckIn?: ((point: DisplayedPoint, fix: LocationFix) => void) | undefined;
}

/** A point without a check-in. Memoized, because its list renders on every fix. */
export const OpenPointRow = memo(function OpenPointRow({
  point,
  pointNumber,
  subtitle,
  allowedFix,
  onCheckIn,
}: OpenPointRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={12} style={styles.row}>
      <View style={[styles.disc, allowedFix && styles.allowedDisc]}>
        <Text
          variant="number"
          color={allowedFix ? 'primaryText' : 'textSecondary'}
          maxFontSizeMultiplier={1.2}
        >
          {pointNumber}
        </Text>
      </View>
      <Column fill gap={2}>
        <Text variant="item">{point.name}</Text>
        <Text variant="caption">{subtitle}</Text>
      </Column>
      {onCheckIn && (
        <Button
          label="Check in"
          aria-label={`Check in at ${point.name}`}
          variant={allowedFix ? 'primary' : 'secondary'}
          isCompact
          disabled={!allowedFix}
          onPress={() => allowedFix && onCheckIn(point, allowedFix)}
        />
      )}
    </Row>
  );
});

const useStyles = createStyleHook((colors) => ({
  row: { paddingVertical: 10, borderTopWidth: 1, borderColor: colors.border },
  disc: {
    width: 40,
    height: 40,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: getToneTint(colors, 'neutral'),
  },
  allowedDisc: { backgroundColor: getToneTint(colors, 'primary') },
}));
