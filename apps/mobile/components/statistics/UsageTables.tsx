import {
  createSearchMatcher,
  formatCount,
  formatNumber,
  isYearPeriod,
  type StationUsage,
  type Usage,
} from '@headgate/domain';
import { type ReactNode, useState } from 'react';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { type FigureRow, FigureTable } from './FigureTable';
import { describeFeeCalculation, formatMoney, formatPeriod, getVolumeNote } from './usageText';

const PAGE_SIZE = 40;

interface UsageTablesProps {
  usage: Usage;
  currentMonth: string;
  onOpenStation: (station: StationUsage) => void;
  onOpenMonth: (month: string) => void;
}

/** Billable stations with the total, a year's months, and the stations that are not billed. */
export function UsageTables({
  usage,
  currentMonth,
  onOpenStation,
  onOpenMonth,
}: UsageTablesProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const matchesSearch = createSearchMatcher(searchText);
  const stations = usage.stations
    .filter(({ name }) => matchesSearch(name))
    .sort((first, second) => second.volumeM3 - first.volumeM3);

  function listStationRows(isBillable: boolean): FigureRow[] {
    const tableStations = stations.filter(({ fee }) => (fee !== null) === isBillable);
    const rows = tableStations.slice(0, rowLimit).map((station) => ({
      key: station.stationId,
      label: station.name,
      note: getVolumeNote(station),
      figures: [formatNumber(station.volumeM3, 0), ...(isBillable ? [formatMoney(station.fee)] : [])],
      onPress: () => onOpenStation(station),
    }));
    if (rows.length === tableStations.length) return rows;
    const moreRow: FigureRow = {
      key: 'more',
      label: formatCount(tableStations.length - rows.length, 'other station'),
      note: { text: 'Show more', tone: 'primary' },
      figures: [],
      onPress: () => setRowLimit(rowLimit + PAGE_SIZE),
    };
    return [...rows, moreRow];
  }

  const billedRows = listStationRows(true);
  const unbilledRows = listStationRows(false);
  if (stations.length === usage.stations.length) {
    if (Number(usage.roundingAdjustment) !== 0)
      billedRows.push({
        key: 'rounding',
        label: 'Rounding',
        figures: ['', formatMoney(usage.roundingAdjustment)],
      });
    const figures = [formatNumber(usage.totalVolumeM3, 0), formatMoney(usage.totalFee)];
    billedRows.push({ key: 'total', label: 'Total', isTotal: true, figures });
  }

  return (
    <>
      {usage.stations.length > PAGE_SIZE && (
        <SearchField label="Search stations" value={searchText} onChange={setSearchText} />
      )}
      {billedRows.length > 0 && (
        <FigureTable headings={['Station', 'm³', usage.currency]} rows={billedRows} />
      )}
      <Text variant="caption" isCentered>
        {stations.length === usage.stations.length
          ? describeFeeCalculation(usage)
          : `${formatCount(stations.length, 'station')} found`}
      </Text>
      {unbilledRows.length > 0 && (
        <FigureTable headings={['Not counted in totals and fees', 'm³']} rows={unbilledRows} />
      )}
      {isYearPeriod(usage.period) && (
        <FigureTable
          headings={['Month', 'm³', usage.currency]}
          rows={usage.buckets
            .filter(({ period }) => period >= (usage.firstMonth ?? '') && period <= currentMonth)
            .map((bucket) => ({
              key: bucket.period,
              label: formatPeriod(bucket.period),
              note: getVolumeNote(bucket),
              figures: [formatNumber(bucket.volumeM3, 0), formatMoney(bucket.fee)],
              onPress: () => onOpenMonth(bucket.period),
            }))}
        />
      )}
    </>
  );
}
