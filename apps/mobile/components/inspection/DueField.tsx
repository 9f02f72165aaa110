import { formatDayTime, toEpochMs, toIsoString } from '@headgate/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactNode, useState } from 'react';
import { DateTimeSheet } from '@/components/ui/DateTimeSheet';
import { Field } from '@/components/ui/Field';
import { PickerButton } from '@/components/ui/PickerButton';
import { useDistrict } from '@/contexts/SessionContext';
import { useNow } from '@/hooks/useNow';

interface DueFieldProps {
  value: string;
  error: string | undefined;
  onChange: (dueAt: string) => void;
}

export function DueField({ value, error, onChange }: DueFieldProps): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const dueText = formatDayTime(value, useNow(), useDistrict().timeZone);
  return (
    <Field label="Due" error={error}>
      <PickerButton
        label="Due"
        icon={CalendarClock}
        hasMenu
        isInvalid={Boolean(error)}
        value={dueText}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <DateTimeSheet
          title="Due"
          initialMs={toEpochMs(value)}
          onSelect={(epochMs) => onChange(toIsoString(epochMs))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Field>
  );
}
