import { formatNumber, isYearPeriod, type Usage } from '@headgate/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useMemo, useState } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Quantity } from '@/components/ui/Quantity';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { createBarAxis } from './BarPlot';
import { ChartHeader } from './ChartHeader';
import { PeriodBarChart } from './PeriodBarChart';
import { listPeriodTicks } from './timeTicks';
import { describeIncompleteBuckets, formatExactVolume, formatPeriod, getVolumeNote } from './usageText';

const BASE_UNIT = { label: 'm³', divisor: 1 };
const largeUnits = [
  { label: 'million m³', divisor: 1e6 },
  { label: 'thousand m³', divisor: 1e3 },
];

interface VolumeChartProps {
  usage: Usage;
  /** Called when a bar of a year is tapped. */
  onOpenMonth: (month: string) => void;
}

/** Bars per day or month with their readout, and notices of missing readings and reverse flow. */
export function VolumeChart({ usage, onOpenMonth }: VolumeChartProps): ReactNode {
  const { colors } = useTheme();
  const { buckets } = usage;
  const isYear = isYearPeriod(usage.period);
  const [touchedIndex, setTouchedIndex] = useState<number>();
  const { unit, groups, axis, ticks } = useMemo(() => {
    const peakM3 = Math.max(...buckets.map(({ volumeM3 }) => Math.abs(volumeM3)));
    const unit = largeUnits.find(({ divisor }) => peakM3 >= 2 * divisor) ?? BASE_UNIT;
    const groups = buckets.map(({ volumeM3, incomplete }) => [
      {
        value: volumeM3 === 0 && !incomplete ? null : volumeM3 / unit.divisor,
        color: incomplete ? colors.warning : colors.primaryText,
      },
    ]);
    const periods = buckets.map(({ period }) => period);
    const ticks = isYear ? listPeriodTicks(periods, 'MMMMM') : listPeriodTicks(periods, 'd', 7);
    return { unit, groups, axis: createBarAxis(groups, 4), ticks };
  }, [buckets, colors, isYear]);

  const selectedIndex =
    touchedIndex ?? Math.max(0, buckets.map(({ volumeM3 }) => volumeM3 !== 0).lastIndexOf(true));
  const bucket = buckets[selectedIndex];
  if (!bucket) return null;
  const title = `Volume per ${isYear ? 'month' : 'day'}`;
  const volumeText = formatNumber(bucket.volumeM3, 0);
  const note = getVolumeNote(bucket);
  const incompleteMessage = describeIncompleteBuckets(usage);
  const reverseVolumeM3 = buckets.reduce((total, item) => total + item.reverseVolumeM3, 0);

  return (
    <>
      <ChartHeader
        title={title}
        unit={unit.label}
        cursorLabel={formatPeriod(bucket.period)}
        isStacked={reverseVolumeM3 > 0}
      >
        <Quantity variant="label" value={volumeText} unit="m³" />
        <Text variant="caption" tone={note.tone}>
          {note.text}
        </Text>
      </ChartHeader>
      <PeriodBarChart
        label={title}
        groups={groups}
        axis={axis}
        plotHeight={120}
        ticks={ticks}
        valueText={`${formatPeriod(bucket.period)}: ${volumeText} m³ ${note.text}`.trim()}
        selectedIndex={selectedIndex}
        onSelect={setTouchedIndex}
        onTap={isYear ? (index) => onOpenMonth((buckets[index] ?? bucket).period) : undefined}
      />
      {incompleteMessage !== null && <Notice tone="warning" message={incompleteMessage} />}
      {reverseVolumeM3 > 0 && (
        <Notice
          tone="primary"
          icon={Undo2}
          message={`Reverse flow of ${formatExactVolume(reverseVolumeM3)} is subtracted.`}
        />
      )}
    </>
  );
}
