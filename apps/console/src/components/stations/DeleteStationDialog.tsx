import type { Station } from '@headgate/domain';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { getStationApi } from '@/services/resourceApi';

export function DeleteStationDialog({
  station,
  onSuccess,
}: {
  station: Station;
  onSuccess?: () => void;
}): ReactNode {
  return (
    <ConfirmDialog
      title={`Delete ${station.name}?`}
      message="It leaves the app with its gates and cameras, and its device key stops working. This cannot be undone."
      retentionMessage="Past water use, fees, events and inspections are kept."
      confirmLabel="Delete station"
      successMessage="Station deleted"
      onConfirm={() => getStationApi(station.districtId).remove(station.id)}
      onSuccess={onSuccess}
    />
  );
}
