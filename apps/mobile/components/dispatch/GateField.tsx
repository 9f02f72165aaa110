import { compareByName, formatPercent, type Gate } from '@headgate/domain';
import { type ReactNode, useState } from 'react';
import { describeGatePosition } from '@/components/gates/gateStatus';
import { Field } from '@/components/ui/Field';
import { GateIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PickerButton } from '@/components/ui/PickerButton';
import { useGates } from '@/hooks/useGates';
import { PausedNotice } from './PausedNotice';

/** Chooses a plan's gate, and shows what would keep that gate from following the plan. */
export function GateField({
  gate,
  onChange,
}: {
  gate: Gate | undefined;
  onChange: (gateId: string) => void;
}): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const options =
    useGates((gates) =>
      [...gates]
        .sort(compareByName)
        .map((item) => ({ value: item.id, label: item.name, description: describeGatePosition(item) })),
    ).data ?? [];
  return (
    <Field label="Gate">
      <PickerButton
        label="Gate"
        icon={GateIcon}
        hasMenu
        value={gate?.name ?? 'Choose a gate'}
        detail={typeof gate?.openingPct === 'number' ? `now ${formatPercent(gate.openingPct)}` : undefined}
        onPress={() => setIsChoosing(true)}
      />
      {gate?.schedulePaused && <PausedNotice gate={gate} />}
      {gate?.state === 'fault' && (
        <Notice
          tone="warning"
          message="This gate has a fault. A plan does not move it until the fault is cleared."
        />
      )}
      {isChoosing && (
        <OptionSheet
          title="Gate"
          options={options}
          selectedValues={gate ? [gate.id] : []}
          onSelect={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Field>
  );
}
