import type { Camera } from '@headgate/domain';
import { Pencil, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { getCameraApi } from '@/services/resourceApi';
import { CameraDialog } from './CameraDialog';

export function CameraMenu({ camera }: { camera: Camera }): ReactNode {
  const deleteDialog = (
    <ConfirmDialog
      title={`Delete ${camera.name}?`}
      message="Its video and its snapshot gallery leave the app, and its ONVIF settings are erased. This cannot be undone."
      retentionMessage="Its station and past events are kept, and the snapshot files stay on the server."
      confirmLabel="Delete camera"
      successMessage="Camera deleted"
      onConfirm={() => getCameraApi(camera.districtId).remove(camera.id)}
    />
  );
  const actions = [
    { label: 'Edit', icon: Pencil, dialog: <CameraDialog camera={camera} /> },
    { label: 'Delete', icon: Trash2, dialog: deleteDialog, isDestructive: true },
  ];
  return <ActionMenu name={camera.name} actions={actions} />;
}
