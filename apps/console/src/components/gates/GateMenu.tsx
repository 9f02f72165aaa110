import type { Gate } from '@headgate/domain';
import { Pencil, Terminal, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { getGateApi } from '@/services/resourceApi';
import { ControllerDialog } from './ControllerDialog';
import { GateDialog } from './GateDialog';

export function GateMenu({ gate }: { gate: Gate }): ReactNode {
  const deleteDialog = (
    <ConfirmDialog
      title={`Delete ${gate.name}?`}
      message="The gate stays where it is and can no longer be moved from the app. This cannot be undone."
      retentionMessage="Its station and its past commands, plans and events are kept."
      confirmLabel="Delete gate"
      successMessage="Gate deleted"
      onConfirm={() => getGateApi(gate.districtId).remove(gate.id)}
    />
  );
  const actions = [
    { label: 'Edit', icon: Pencil, dialog: <GateDialog gate={gate} /> },
    { label: 'Connect a controller', icon: Terminal, dialog: <ControllerDialog gate={gate} /> },
    { label: 'Delete', icon: Trash2, dialog: deleteDialog, isDestructive: true },
  ];
  return <ActionMenu name={gate.name} actions={actions} />;
}
