import { type Gate, gateCreateSchema } from '@headgate/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormDialog } from '@/components/form/FormDialog';
import { SelectField } from '@/components/form/optionFields';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { useDialogs } from '@/contexts/DialogContext';
import { useDistrict } from '@/contexts/SessionContext';
import { useStationOptions } from '@/hooks/useResources';
import { getGateApi } from '@/services/resourceApi';
import { ControllerDialog } from './ControllerDialog';

export function GateDialog({
  gate,
  defaultStationId = '',
}: {
  gate?: Gate;
  defaultStationId?: string;
}): ReactNode {
  const district = useDistrict();
  const { openDialog } = useDialogs();
  const { name = '', stationId = defaultStationId } = gate ?? {};
  const form = useForm({ resolver: zodResolver(gateCreateSchema), defaultValues: { name, stationId } });
  const { dirtyFields } = form.formState;
  return (
    <FormDialog
      form={form}
      title={gate ? 'Edit gate' : 'New gate'}
      subtitle={district.name}
      saveLabel="Save gate"
      successMessage="Gate saved"
      onSave={(values) => getGateApi(district.id).save(values, gate)}
      onSuccess={gate ? undefined : (newGate) => openDialog(<ControllerDialog gate={newGate} />)}
    >
      <TextField control={form.control} name="name" label="Name" />
      <SelectField
        control={form.control}
        name="stationId"
        label="Station"
        description="The gate is shown at this station, and its controller uses the station’s device key."
        options={useStationOptions()}
      />
      {gate && dirtyFields.stationId && (
        <Notice tone="warning">
          The gate receives no commands, and shows no position, until its controller has the new station’s
          key.
        </Notice>
      )}
    </FormDialog>
  );
}
