import type { StationUsage } from '@headgate/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { FactTiles } from '@/components/ui/FactTiles';
import { OfflineBar } from '@/components/ui/OfflineBar';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useUsage } from '@/hooks/useStatistics';
import { describeFeeCalculation, formatExactVolume, formatMoney, formatPeriod } from './usageText';
import { VolumeChart } from './VolumeChart';

interface StationUsageSheetProps {
  station: StationUsage;
  period: string;
  onOpenMonth: (month: string) => void;
  onClose: () => void;
}

/** One station's exact volume, its fee and the days or months that make them up. */
export function StationUsageSheet({
  station,
  period,
  onOpenMonth,
  onClose,
}: StationUsageSheetProps): ReactNode {
  const query = useUsage(period, station.stationId);
  return (
    <Sheet
      title={station.name}
      subtitle={formatPeriod(period)}
      footer={<Button label="Close" variant="secondary" onPress={onClose} />}
      onClose={onClose}
    >
      <OfflineBar query={query} />
      <QueryView query={query} skeletonHeights={[62, 230]}>
        {(usage) => (
          <>
            <FactTiles
              facts={{
                Volume: formatExactVolume(usage.stations[0]?.volumeM3 ?? 0),
                Fee: station.fee === null ? 'Not billed' : `${formatMoney(usage.totalFee)} ${usage.currency}`,
              }}
            />
            <VolumeChart key={period} usage={usage} onOpenMonth={onOpenMonth} />
            {station.fee !== null && (
              <Text variant="caption" isCentered>
                {describeFeeCalculation(usage)}
              </Text>
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
