import type { Station } from '@headgate/domain';
import { KeyRound, Pencil, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { DeleteStationDialog } from './DeleteStationDialog';
import { IssueKeyDialog } from './IssueKeyDialog';
import { StationDialog } from './StationDialog';

export function StationMenu({ station }: { station: Station }): ReactNode {
  const actions = [
    { label: 'Edit', icon: Pencil, dialog: <StationDialog station={station} /> },
    {
      label: station.hasDeviceKey ? 'Replace key' : 'Create key',
      icon: KeyRound,
      dialog: <IssueKeyDialog station={station} />,
    },
    { label: 'Delete', icon: Trash2, dialog: <DeleteStationDialog station={station} />, isDestructive: true },
  ];
  return <ActionMenu name={station.name} actions={actions} />;
}
