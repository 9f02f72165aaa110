import type { CommandAction, Gate } from '@headgate/domain';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useState } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { usePermission } from '@/contexts/SessionContext';
import { CommandSheet } from './CommandSheet';

/** Renders nothing for a role that may not operate gates. */
export function GateControls({ gate }: { gate: Gate }): ReactNode {
  const [action, setAction] = useState<CommandAction | null>(null);
  if (!usePermission('gate:operate')) return null;
  const getProps = (buttonAction: CommandAction): Pick<ButtonProps, 'disabled' | 'onPress'> => ({
    disabled: gate.lastCommand?.status === 'pending',
    onPress: () => setAction(buttonAction),
  });
  return (
    <>
      <Row gap={8}>
        <Button
          {...getProps('open')}
          label="Open"
          icon={ArrowUpToLine}
          variant="secondary"
          isCompact
          flex={1}
        />
        <Button
          {...getProps('close')}
          label="Close"
          icon={ArrowDownToLine}
          variant="secondary"
          isCompact
          flex={1}
        />
        <Button {...getProps('stop')} label="Stop" icon={Square} variant="danger" isCompact flex={1} />
      </Row>
      <Button {...getProps('set')} label="Set opening %" icon={SlidersHorizontal} />
      {action && <CommandSheet gate={gate} intent={{ action }} onClose={() => setAction(null)} />}
    </>
  );
}
