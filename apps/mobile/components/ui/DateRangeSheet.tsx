import { formatCount, getDayDifference, localDateSchema } from '@headgate/domain';
import { type ReactNode, useState } from 'react';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useDistrict } from '@/contexts/SessionContext';
import { ConfirmSheet } from './ConfirmSheet';
import { Field } from './Field';
import { Row } from './Stack';

/** District-local `YYYY-MM-DD` dates, both included. */
export interface DateRange {
  from: string;
  to: string;
}

interface DateRangeSheetProps {
  title: string;
  initialRange: DateRange;
  /** Returns the user-facing reason for refusing `range`, or null. It is called only with `from <= to`. */
  validateRange?: (range: DateRange) => string | null;
  /** Shown above the date fields. */
  shortcut?: ReactNode;
  onSelect: (range: DateRange) => void;
  onClose: () => void;
}

function validateDates({ from, to }: DateRange): string | null {
  const issue = localDateSchema.array().safeParse([from, to]).error?.issues[0];
  if (issue) return issue.message;
  return from > to ? 'The end date is before the start date' : null;
}

export function DateRangeSheet({
  title,
  initialRange,
  validateRange,
  shortcut,
  onSelect,
  onClose,
}: DateRangeSheetProps): ReactNode {
  const { DateTimePicker } = useAdapters();
  const { name } = useDistrict();
  const [from, setFrom] = useState(initialRange.from);
  const [to, setTo] = useState(initialRange.to);
  const error = validateDates({ from, to }) ?? validateRange?.({ from, to }) ?? undefined;

  return (
    <ConfirmSheet
      title={title}
      subtitle={`Whole days, ${name} time`}
      confirmLabel="Done"
      isDisabled={error !== undefined}
      onClose={onClose}
      onConfirm={() => {
        onSelect({ from, to });
        onClose();
      }}
    >
      {shortcut}
      <Field error={error} hint={formatCount(getDayDifference(from, to) + 1, 'day')}>
        <Row align="flex-start">
          <Field label="Start date" fill>
            <DateTimePicker mode="date" label="Start date" value={from} onChange={setFrom} />
          </Field>
          <Field label="End date" fill>
            <DateTimePicker mode="date" label="End date" value={to} onChange={setTo} />
          </Field>
        </Row>
      </Field>
    </ConfirmSheet>
  );
}
