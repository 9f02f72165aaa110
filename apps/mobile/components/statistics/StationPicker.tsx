import { formatCount, MAX_STATISTICS_STATIONS, type Metric, type Station } from '@headgate/domain';
import { type ReactNode, useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import type { IconComponent } from '@/components/ui/icons';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Row } from '@/components/ui/Stack';
import { hasMetric } from './selection';
import { SeriesDot } from './SeriesDot';

/** The icon at index `n` has the colours of the first `n + 1` series. */
const seriesIcons = Array.from(
  { length: MAX_STATISTICS_STATIONS },
  (_, lastIndex): IconComponent =>
    function SeriesIcon() {
      return (
        <Row gap={3}>
          {Array.from({ length: lastIndex + 1 }, (_, index) => (
            <SeriesDot key={index} seriesIndex={index} />
          ))}
        </Row>
      );
    },
);

interface StationPickerProps {
  stations: readonly Station[];
  metric: Metric;
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

export function StationPicker({ stations, metric, selectedIds, onChange }: StationPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isFull = selectedIds.length === MAX_STATISTICS_STATIONS;
  return (
    <>
      <Chip
        hasMenu
        icon={seriesIcons[selectedIds.length - 1]}
        label={selectedIds.length > 0 ? formatCount(selectedIds.length, 'station') : 'Choose stations'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          isMultiple
          title="Compare stations"
          subtitle={
            isFull
              ? `${MAX_STATISTICS_STATIONS} is the maximum. Remove one to add another.`
              : `Choose up to ${MAX_STATISTICS_STATIONS}.`
          }
          options={stations.map((station) => ({
            value: station.id,
            label: station.name,
            description: hasMetric(station, metric) ? undefined : `Does not measure ${metric}`,
            isDisabled: !hasMetric(station, metric) || (isFull && !selectedIds.includes(station.id)),
          }))}
          selectedValues={selectedIds}
          onSelect={(id) =>
            onChange(
              selectedIds.includes(id)
                ? selectedIds.filter((otherId) => otherId !== id)
                : [...selectedIds, id],
            )
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
