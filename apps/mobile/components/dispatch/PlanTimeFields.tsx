import { formatDayTime, formatDuration, HOUR_MS, MINUTE_MS, type PlanIntervalError } from '@headgate/domain';
import { type ReactNode, useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DateTimeSheet } from '@/components/ui/DateTimeSheet';
import { Field } from '@/components/ui/Field';
import { PickerButton } from '@/components/ui/PickerButton';
import { Column, Row } from '@/components/ui/Stack';
import { useDistrict } from '@/contexts/SessionContext';
import type { PlanDraft } from './planDraft';

const durationOptions = [1, 4, 8, 12, 24].map((hours) => ({ value: hours * HOUR_MS, label: `${hours} h` }));

type DraftTimes = Pick<PlanDraft, 'startMs' | 'endMs'>;

interface PlanTimeFieldsProps {
  draft: DraftTimes;
  error: PlanIntervalError | null;
  hasConflict: boolean;
  nowMs: number;
  onChange: (times: Partial<DraftTimes>) => void;
}

export function PlanTimeFields({
  draft,
  error,
  hasConflict,
  nowMs,
  onChange,
}: PlanTimeFieldsProps): ReactNode {
  const { timeZone } = useDistrict();
  const [openSheet, setOpenSheet] = useState<'start' | 'end' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const currentMinuteMs = nowMs - (nowMs % MINUTE_MS);
  const startMs = draft.startMs ?? currentMinuteMs;
  const durationMs = draft.endMs - startMs;

  /** Moving the start keeps the duration. */
  function changeStart(newStartMs: number | null): void {
    onChange({
      startMs: newStartMs,
      endMs: durationMs > 0 ? (newStartMs ?? currentMinuteMs) + durationMs : draft.endMs,
    });
    closeSheet();
  }

  return (
    <Column gap={4}>
      <Field error={error?.message}>
        <Row align="flex-start">
          <Field label="Start" fill>
            <PickerButton
              label="Start"

              value={draft.startMs === null ? 'Now' : formatDayTime(startMs, nowMs, timeZone)}
              isInvalid={hasConflict || error?.field === 'startAt'}
              onPress={() => setOpenSheet('start')}
            />
          </Field>
          <Field label={durationMs > 0 ? `End, after ${formatDuration(durationMs)}` : 'End'} fill>
            <PickerButton
              label="End"

              value={formatDayTime(draft.endMs, nowMs, timeZone)}
              isInvalid={error?.field === 'endAt'}
              onPress={() => setOpenSheet('end')}
            />
          </Field>
        </Row>
      </Field>
      <ChipGroup
        label="Duration"
        options={durationOptions}
        value={durationMs}
        onChange={(value) => onChange({ endMs: startMs + value })}
      />
      {openSheet === 'start' && (
        <DateTimeSheet
          title="Start"
          initialMs={startMs}
          shortcut={<Chip label="Now" onPress={() => changeStart(null)} />}
          onSelect={changeStart}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'end' && (
        <DateTimeSheet
          title="End"
          initialMs={draft.endMs}
          onSelect={(endMs) => onChange({ endMs })}
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}
