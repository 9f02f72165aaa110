import { eventTypeLabels, eventTypes, formatDateRange } from '@headgate/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { DateRangeSheet } from '@/components/ui/DateRangeSheet';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { type HistoryFilter, resolvePeriod } from './eventFilter';

const ALL_TYPES_LABEL = 'All types';

const presetOptions = [
  { value: 1, label: 'Today' },
  { value: 7, label: 'Last 7 days' },
  { value: 30, label: 'Last 30 days' },
];

const typeOptions = [
  { value: null, label: ALL_TYPES_LABEL },
  ...eventTypes.map((value) => ({ value, label: eventTypeLabels[value] })),
];

function describePeriod(period: HistoryFilter['period'], today: string): string {
  const { from, to } = resolvePeriod(period, today);
  const preset = presetOptions.find(({ value }) => value === period);
  if (preset) return `${preset.label} · ${formatDateRange(from, to)}`;
  const years = [...new Set([from.slice(0, 4), to.slice(0, 4)])].join('/');
  return today.startsWith(years) ? formatDateRange(from, to) : `${formatDateRange(from, to)} ${years}`;
}

interface EventFilterBarProps {
  filter: HistoryFilter;
  today: string;
  onChange: (filter: HistoryFilter) => void;
}

export function EventFilterBar({ filter, today, onChange }: EventFilterBarProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<'period' | 'type' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const range = resolvePeriod(filter.period, today);

  function selectPeriod(period: HistoryFilter['period']): void {
    closeSheet();
    onChange({ ...filter, period });
  }

  return (
    <>
      <ChipScroller>
        <Chip
          icon={Calendar}
          label={describePeriod(filter.period, today)}
          hasMenu
          onPress={() => setOpenSheet('period')}
        />
        <Chip
          label={filter.type ? eventTypeLabels[filter.type] : ALL_TYPES_LABEL}
          hasMenu
          onPress={() => setOpenSheet('type')}
        />
      </ChipScroller>
      {openSheet === 'period' && (
        <DateRangeSheet
          title="Dates"
          initialRange={range}
          shortcut={
            <ChipGroup label="Period" options={presetOptions} value={filter.period} onChange={selectPeriod} />
          }
          // Unchanged dates keep a preset, which moves with the day.
          onSelect={({ from, to }) => (from !== range.from || to !== range.to) && selectPeriod({ from, to })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'type' && (
        <OptionSheet
          title="Event type"
          options={typeOptions}
          selectedValues={[filter.type]}
          onSelect={(type) => onChange({ ...filter, type })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
