import { COMMAND_TIMEOUT_MS, type Gate, SECOND_MS } from '@headgate/domain';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { CodeBlock } from '@/components/ui/CodeBlock';
import { Dialog } from '@/components/ui/Dialog';
import { useDialogs } from '@/contexts/DialogContext';
import { buildControllerExamples } from '@/utils/curlExamples';

export function ControllerDialog({ gate }: { gate: Gate }): ReactNode {
  const { closeDialog } = useDialogs();
  const examples = buildControllerExamples(gate.id);
  return (
    <Dialog
      title="Connect a controller"
      subtitle={gate.name}
      width={800}
      buttons={
        <Button size="lg" onClick={closeDialog}>
          Done
        </Button>
      }
      onDismiss={closeDialog}
    >
      <CodeBlock
        label="Gate ID"
        text={gate.id}
        hint="The controller needs this ID and the device key of the gate’s station."
      />
      <CodeBlock
        label="Position report"
        text={examples.report}
        hint="Send the real position at start-up, while the gate moves, when it stops and every few minutes."
      />
      <CodeBlock
        label="Command poll"
        text={examples.poll}
        hint="Repeat it without a pause. Act on each command once, and never after it has expired."
      />
      <CodeBlock
        label="Acknowledgement"
        text={examples.acknowledgement}
        hint={`A command that is not acknowledged within ${COMMAND_TIMEOUT_MS / SECOND_MS} seconds times out.`}
      />
    </Dialog>
  );
}
