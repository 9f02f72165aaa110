import { type Camera, type CameraCreate, cameraCreateSchema } from '@headgate/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { FormDialog } from '@/components/form/FormDialog';
import { SelectField } from '@/components/form/optionFields';
import { PasswordField } from '@/components/form/PasswordField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useDistrict } from '@/contexts/SessionContext';
import { useStationOptions } from '@/hooks/useResources';
import { getCameraApi } from '@/services/resourceApi';

type CameraFormValues = CameraCreate & { isOnvifReplaced: boolean };

/** Omits `onvif` while its fields are hidden, which keeps the stored settings. */
const formSchema = z
  .transform(({ isOnvifReplaced, onvif, ...values }: CameraFormValues): CameraCreate =>
    values.ptz && isOnvifReplaced ? { ...values, onvif } : values,
  )
  .pipe(cameraCreateSchema);

export function CameraDialog({
  camera,
  defaultStationId = '',
}: {
  camera?: Camera;
  defaultStationId?: string;
}): ReactNode {
  const district = useDistrict();
  const { name = '', stationId = defaultStationId, streamUrl = '', ptz = false, hasOnvif } = camera ?? {};
  const form = useForm<CameraFormValues, unknown, CameraCreate>({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name,
      stationId,
      streamUrl,
      ptz,
      isOnvifReplaced: !hasOnvif,
      onvif: { url: '', username: '', password: '' },
    },
  });
  const { control } = form;
  const [isSteerable, isOnvifReplaced] = useWatch({ control, name: ['ptz', 'isOnvifReplaced'] });
  return (
    <FormDialog
      form={form}
      title={camera ? 'Edit camera' : 'New camera'}
      subtitle={district.name}
      width={560}
      saveLabel="Save camera"
      successMessage="Camera saved"
      onSave={(values) => getCameraApi(district.id).save(values, camera)}
    >
      <TextField control={control} name="name" label="Name" />
      <SelectField control={control} name="stationId" label="Station" options={useStationOptions()} />
      <TextField
        control={control}
        name="streamUrl"
        label="Stream URL"
        inputMode="url"
        description="An HLS playlist (.m3u8) that phones and the server can reach, with CORS allowed. If it does not answer, the camera shows as offline within about a minute."
      />
      <SwitchField
        control={control}
        name="ptz"
        label="Pan, tilt and zoom"
        description="Project leads and inspectors steer the camera over ONVIF."
      />
      {isSteerable && hasOnvif && (
        <SwitchField
          control={control}
          name="isOnvifReplaced"
          label="Replace the ONVIF settings"
          description="The saved ones are encrypted and cannot be shown."
        />
      )}
      {isSteerable && isOnvifReplaced && (
        <>
          <TextField
            control={control}
            name="onvif.url"
            label="ONVIF URL"
            inputMode="url"
            description="Usually ends in /onvif/device_service. Only the server connects to it."
          />
          <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
            <TextField
              control={control}
              name="onvif.username"
              label="ONVIF user name"
              autoCapitalize="none"
            />
            <PasswordField control={control} name="onvif.password" label="ONVIF password" />
          </SimpleGrid>
        </>
      )}
    </FormDialog>
  );
}
