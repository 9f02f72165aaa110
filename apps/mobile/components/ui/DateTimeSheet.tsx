import {
  addLocalDays,
  formatDay,
  resolveLocalDateTime,
  toLocalDate,
  toLocalDateTime,
} from '@headgate/domain';
import { type ReactNode, useState } from 'react';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useDistrict } from '@/contexts/SessionContext';
import { useNow } from '@/hooks/useNow';
import { ChipGroup } from './ChipGroup';
import { ConfirmSheet } from './ConfirmSheet';
import { Field } from './Field';
import { Notice } from './Notice';
import { Row } from './Stack';

interface DateTimeSheetProps {
  title: string;
  initialMs: number;
  /** Shown before the day chips. */
  shortcut?: ReactNode;
  onSelect: (epochMs: number) => void;
  onClose: () => void;
}

const occurrenceOptions = [
  { value: 0, label: 'Before the change' },
  { value: 1, label: 'After the change' },
];

/** Picks an instant by its wall-clock time in the district's zone. */
export function DateTimeSheet({
  title,
  initialMs,
  shortcut,
  onSelect,
  onClose,
}: DateTimeSheetProps): ReactNode {
  const { DateTimePicker } = useAdapters();
  const { name, timeZone } = useDistrict();
  const today = toLocalDate(useNow(), timeZone);
  const [local, setLocal] = useState(() => toLocalDateTime(initialMs, timeZone));
  const instantsMs = resolveLocalDateTime(local, timeZone);
  const [occurrenceIndex, setOccurrenceIndex] = useState(Math.max(0, instantsMs.indexOf(initialMs)));
  const selectedMs = instantsMs[occurrenceIndex] ?? instantsMs[0];
  const dayOptions = [0, 1]
    .map((dayCount) => addLocalDays(today, dayCount))
    .map((date) => ({ value: date, label: formatDay(date, today) }));
  const setDate = (date: string): void => setLocal((previous) => ({ ...previous, date }));

  return (
    <ConfirmSheet
      title={title}
      subtitle={`${name} time`}
      confirmLabel="Done"
      isDisabled={selectedMs === undefined}
      onClose={onClose}
      onConfirm={() => {
        if (selectedMs !== undefined) onSelect(selectedMs);
        onClose();
      }}
    >
      <Row gap={6} wrap>
        {shortcut}
        <ChipGroup label="Day" options={dayOptions} value={local.date} onChange={setDate} />
      </Row>
      <Row align="flex-start">
        <Field label="Date" fill>
          <DateTimePicker mode="date" label="Date" value={local.date} onChange={setDate} />
        </Field>
        <Field label="Time" fill>
          <DateTimePicker
            mode="time"
            label="Time"
            value={local.time}
            onChange={(time) => setLocal((previous) => ({ ...previous, time }))}
          />
        </Field>
      </Row>
      {instantsMs.length === 0 && (
        <Notice
          tone="danger"
          message={`${local.time} does not exist on this day, because the clocks go forward.`}
        />
      )}
      {instantsMs.length > 1 && (
        <Notice
          tone="warning"
          message={`${local.time} happens twice on this day, because the clocks go back.`}
        >
          <ChipGroup
            label="Which one"
            options={occurrenceOptions}
            value={occurrenceIndex}
            onChange={setOccurrenceIndex}
          />
        </Notice>
      )}
    </ConfirmSheet>
  );
}
