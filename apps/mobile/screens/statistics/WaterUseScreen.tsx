import { addPeriods, isYearPeriod, type StationUsage, toLocalMonth } from '@headgate/domain';
import { spacing } from '@headgate/theme';
import Droplets from 'lucide-react-native/icons/droplets';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PeriodPicker } from '@/components/statistics/PeriodPicker';
import { StationUsageSheet } from '@/components/statistics/StationUsageSheet';
import { UsageSummary } from '@/components/statistics/UsageSummary';
import { UsageTables } from '@/components/statistics/UsageTables';
import { formatPeriod } from '@/components/statistics/usageText';
import { VolumeChart } from '@/components/statistics/VolumeChart';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBar } from '@/components/ui/OfflineBar';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackScreen } from '@/components/ui/StackScreen';
import { useDistrict } from '@/contexts/SessionContext';
import { useNow } from '@/hooks/useNow';
import { useUsage } from '@/hooks/useStatistics';

const unitOptions = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;

/** Returns `latestPeriod` and the periods before it, back to the one that contains `firstMonth`. */
function listPeriodsSince(firstMonth: string, latestPeriod: string): string[] {
  const periods = [latestPeriod];
  for (
    let period = addPeriods(latestPeriod, -1);
    period >= firstMonth.slice(0, period.length);
    period = addPeriods(period, -1)
  )
    periods.push(period);
  return periods;
}

export function WaterUseScreen(): ReactNode {
  const district = useDistrict();
  const currentMonth = toLocalMonth(useNow(), district.timeZone);
  const [unit, setUnit] = useState<'month' | 'year'>('month');
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);
  const [openStation, setOpenStation] = useState<StationUsage>();

  const getPeriod = (value: string): string => (unit === 'year' ? value.slice(0, 4) : value);
  const month = selectedMonth && selectedMonth < currentMonth ? selectedMonth : currentMonth;
  const period = getPeriod(month);
  const isLatest = period === getPeriod(currentMonth);
  const query = useUsage(period);

  function showPeriod(newPeriod: string): void {
    const isYear = isYearPeriod(newPeriod);
    setUnit(isYear ? 'year' : 'month');
    setSelectedMonth(isYear ? newPeriod + month.slice(4) : newPeriod);
  }

  return (
    <StackScreen
      title="Water use and fees"
      subtitle={district.name}
      actions={<SegmentedControl label="Period" options={unitOptions} value={unit} onChange={setUnit} />}
    >
      <View style={styles.picker}>
        <PeriodPicker
          title={formatPeriod(period)}
          unitName={unit}
          isLatest={isLatest}
          onStep={(direction) => showPeriod(addPeriods(period, direction))}
          onOpen={() => setIsChoosingPeriod(true)}
        />
      </View>
      <ScrollBody key={period}>
        <OfflineBar query={query} />
        <QueryView query={query} skeletonHeights={[104, 230, 260]}>
          {(usage) =>
            usage.firstMonth && getPeriod(usage.firstMonth) <= period && usage.stations.length > 0 ? (
              <>
                <UsageSummary usage={usage} isInProgress={isLatest} />
                <Card>
                  <VolumeChart usage={usage} onOpenMonth={showPeriod} />
                </Card>
                <UsageTables
                  usage={usage}
                  currentMonth={currentMonth}
                  onOpenStation={setOpenStation}
                  onOpenMonth={showPeriod}
                />
              </>
            ) : (
              <EmptyState
                icon={Droplets}
                title={`No water use in ${formatPeriod(period)}`}
                message={
                  usage.firstMonth
                    ? `Flow readings begin in ${formatPeriod(usage.firstMonth)}. Choose another ${unit}.`
                    : 'Volumes and fees appear here once a station reports its flow.'
                }
              />
            )
          }
        </QueryView>
      </ScrollBody>
      {isChoosingPeriod && (
        <OptionSheet
          title={`Choose a ${unit}`}
          options={listPeriodsSince(
            query.data?.firstMonth ?? addPeriods(month, -12),
            getPeriod(currentMonth),
          ).map((value) => ({
            value,
            label: formatPeriod(value),
          }))}
          selectedValues={[period]}
          onSelect={showPeriod}
          onClose={() => setIsChoosingPeriod(false)}
        />
      )}
      {openStation && (
        <StationUsageSheet
          station={openStation}
          period={period}
          onOpenMonth={showPeriod}
          onClose={() => setOpenStation(undefined)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
});
