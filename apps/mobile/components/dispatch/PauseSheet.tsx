import type { Gate } from '@headgate/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { setSchedulePaused } from '@/services/gateApi';
import { upsertCachedItems } from '@/services/liveCache';

/** Confirms pausing the gate's plans, or resuming them if they are paused. */
export function PauseSheet({ gate, onClose }: { gate: Gate; onClose: () => void }): ReactNode {
  const queryClient = useQueryClient();
  // Fixed at opening: another lead's change must not turn "Pause" into "Resume" under the finger.
  const [shouldPause] = useState(!gate.schedulePaused);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => setSchedulePaused(gate.id, shouldPause),
    onSuccess(updatedGate) {
      upsertCachedItems(queryClient, gate.districtId, 'gate', [updatedGate]);
      onClose();
    },
  });
  const verb = shouldPause ? 'Pause' : 'Resume';
  const message = shouldPause
    ? 'The gate stays as it is. Every planned start and close is skipped until a lead resumes.'
    : 'Plans move the gate again from now on. Nothing that was skipped is sent.';
  return (
    <ConfirmSheet
      title={`${verb} plans on ${gate.name}?`}
      message={message}
      confirmLabel={`${verb} plans`}
      isLoading={isPending}
      error={error}
      onConfirm={() => mutate()}
      onClose={onClose}
    />
  );
}
