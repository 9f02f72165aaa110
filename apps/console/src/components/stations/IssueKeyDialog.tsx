import type { Station } from '@headgate/domain';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useDialogs } from '@/contexts/DialogContext';
import { issueDeviceKey } from '@/services/resourceApi';
import { LoggerDialog } from './LoggerDialog';

export function IssueKeyDialog({ station }: { station: Station }): ReactNode {
  const { openDialog } = useDialogs();
  const textProps = station.hasDeviceKey
    ? {
        title: `Replace the key of ${station.name}?`,
        message:
          'The current key stops working at once. Until its devices have the new key, the station sends no readings and its gates receive no commands.',
        retentionMessage: 'Readings, gates and plans are kept.',
        confirmLabel: 'Replace key',
      }
    : {
        title: `Create a key for ${station.name}?`,
        message: 'The key is shown only once, so have the logger’s settings or a password manager ready.',
        confirmLabel: 'Create key',
      };
  return (
    <ConfirmDialog
      {...textProps}
      onConfirm={() => issueDeviceKey(station)}
      onSuccess={(deviceKey) => openDialog(<LoggerDialog station={station} deviceKey={deviceKey} />)}
    />
  );
}
