import { formatNumber, type Usage } from '@headgate/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Quantity } from '@/components/ui/Quantity';
import { Column, Row } from '@/components/ui/Stack';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';
import { describeRates, formatMoney } from './usageText';

const DIVIDER_MARGIN = 11;

export function UsageSummary({ usage, isInProgress }: { usage: Usage; isInProgress: boolean }): ReactNode {
  const totals = [
    { label: 'Total fee', value: formatMoney(usage.totalFee), unit: usage.currency },
    { label: 'Volume', value: formatNumber(usage.totalVolumeM3, 0), unit: 'm³' },
  ];
  return (
    <SummaryCard>
      {/* Each total draws its left divider, which is clipped where it starts a line. */}
      <View style={styles.clip}>
        <Row wrap gap={DIVIDER_MARGIN} style={styles.totals}>
          {totals.map(({ label, value, unit }) => (
            <Column
              key={label}
              accessible
              role="group"
              aria-label={`${label} ${value} ${unit}`}
              gap={3}
              style={styles.total}
            >
              <Text variant="overline" color="textSecondary">
                {label}
              </Text>
              <Quantity variant="title" value={value} unit={unit} unitColor="text" />
            </Column>
          ))}
        </Row>
      </View>
      <Text variant="captionStrong">
        {describeRates(usage)}
        {isInProgress && ' · so far'}
      </Text>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  totals: { marginLeft: -DIVIDER_MARGIN - 1 },
  total: { flexGrow: 1, paddingLeft: DIVIDER_MARGIN, borderLeftWidth: 1, borderColor: 'rgba(0,0,0,0.16)' },
});
