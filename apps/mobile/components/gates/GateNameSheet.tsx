import { type Gate, type GateCreate, gateCreateSchema } from '@headgate/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useDistrict } from '@/contexts/SessionContext';
import { createGate, updateGate } from '@/services/gateApi';
import { upsertCachedItems } from '@/services/liveCache';

interface GateNameSheetProps {
  stationId: string;
  /** The gate to rename; without it, a gate is added. */
  gate?: Gate;
  onClose: () => void;
}

export function GateNameSheet({ stationId, gate, onClose }: GateNameSheetProps): ReactNode {
  const queryClient = useQueryClient();
  const districtId = useDistrict().id;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(gateCreateSchema),
    defaultValues: { stationId, name: gate?.name ?? '' },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (values: GateCreate) =>
      gate ? updateGate(gate, { name: values.name }) : createGate(districtId, values),
    onSuccess(savedGate) {
      upsertCachedItems(queryClient, districtId, 'gate', [savedGate]);
      onClose();
    },
  });
  return (
    <ConfirmSheet
      title={gate ? 'Rename gate' : 'Add gate'}
      confirmLabel="Save gate"
      isLoading={isPending}
      error={error}
      onConfirm={handleSubmit((values) => mutate(values))}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label="Gate name" autoCapitalize="words" />
    </ConfirmSheet>
  );
}
