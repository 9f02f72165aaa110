import { formatNumber, type Station, sumDeliveredFlow } from '@headgate/domain';
import { statusBadges } from '@headgate/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Quantity } from '@/components/ui/Quantity';
import { Row } from '@/components/ui/Stack';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';
import { isLiveStore } from '@/services/connection';
import { useStore } from '@/utils/store';
import { countByStatus } from './stationStatus';

export function DistrictSummary({ stations }: { stations: readonly Station[] }): ReactNode {
  const isLive = useStore(isLiveStore);
  return (
    <SummaryCard
      title="Delivering now"
      badge={isLive ? { label: 'Live', tone: 'success' } : { label: 'Not live', tone: 'warning' }}
    >
      <Row justify="space-between" wrap>
        <Quantity
          variant="display"
          value={formatNumber(sumDeliveredFlow(stations))}
          unit="m³/s"
          unitColor="text"
        />
        <Row gap={14}>
          {(['online', 'alarm', 'offline'] as const).map((status) => (
            <View key={status} style={styles.count}>
              <Text variant="heading">{countByStatus(stations, status)}</Text>
              <Text variant="captionStrong">{statusBadges[status].label}</Text>
            </View>
          ))}
        </Row>
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  count: { paddingLeft: 11, borderLeftWidth: 1, borderColor: 'rgba(0,0,0,0.16)' },
});
