import { formatCount } from '@headgate/domain';
import HardHat from 'lucide-react-native/icons/hard-hat';
import { type ReactNode, useState } from 'react';
import { Field } from '@/components/ui/Field';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PickerButton } from '@/components/ui/PickerButton';
import { useInspectors, useOpenOrders } from '@/hooks/useOrders';

interface AssigneeFieldProps {
  value: string;
  error: string | undefined;
  onChange: (assigneeId: string) => void;
}

export function AssigneeField({ value, error, onChange }: AssigneeFieldProps): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const { data: inspectors, error: loadError } = useInspectors();
  const openOrders = useOpenOrders().data;
  const options = (inspectors ?? []).map(({ id, displayName }) => ({
    value: id,
    label: displayName,
    description:
      openOrders &&
      formatCount(openOrders.filter(({ assigneeId }) => assigneeId === id).length, 'open order'),
  }));
  return (
    <Field
      label="Assignee"
      error={error ?? (inspectors ? undefined : loadError?.message)}
      hint={
        inspectors?.length === 0
          ? 'This district has no inspectors yet. An administrator can add them.'
          : undefined
      }
    >
      <PickerButton
        label="Assignee"
        icon={HardHat}
        hasMenu
        isInvalid={Boolean(error)}
        value={options.find((option) => option.value === value)?.label ?? 'Choose an inspector'}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title="Assignee"
          options={options}
          selectedValues={[value]}
          onSelect={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Field>
  );
}
