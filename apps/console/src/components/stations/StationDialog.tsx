import {
  getStationMetrics,
  metricDefinitions,
  type Station,
  type StationCreate,
  stationFormSchema,
  type StationFormValues,
  stationKindLabels,
  stationKinds,
  toStationFormValues,
} from '@headgate/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { Input, SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { FormDialog } from '@/components/form/FormDialog';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useDistrict } from '@/contexts/SessionContext';
import { getStationPath } from '@/navigation/paths';
import { getStationApi } from '@/services/resourceApi';
import { LocationFields } from './LocationFields';
import classes from './StationDialog.module.css';

const kindOptions = stationKinds.map((kind) => ({ value: kind, label: stationKindLabels[kind] }));

export function StationDialog({ station }: { station?: Station }): ReactNode {
  const navigate = useNavigate();
  const district = useDistrict();
  const form = useForm<StationFormValues, unknown, StationCreate>({
    resolver: zodResolver(stationFormSchema),
    defaultValues: toStationFormValues(station),
  });
  const { control } = form;
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  return (
    <FormDialog
      form={form}
      title={station ? 'Edit station' : 'New station'}
      subtitle={district.name}
      width={960}
      saveLabel="Save station"
      successMessage="Station saved"
      onSave={(values) => getStationApi(district.id).save(values, station)}
      onSuccess={station ? undefined : (newStation) => navigate(getStationPath(newStation))}
    >
      <div className={classes.grid}>
        <TextField control={control} name="name" label="Name" />
        <LocationFields form={form} />
        <Input.Wrapper label="Measures" labelElement="div">
          <ChipGroup label="Measures" options={kindOptions} value={kind} onChange={setKind} />
        </Input.Wrapper>
        <Input.Wrapper description="A reading above a limit raises an alarm. Leave it empty for no alarm.">
          <SimpleGrid cols={2} spacing="sm">
            {getStationMetrics(kind)
              .map((metric) => metricDefinitions[metric])
              .map(({ limitKey, label, unit }) => (
                <TextField
                  key={limitKey}
                  control={control}
                  name={limitKey}
                  label={`${label} limit`}
                  unit={unit}
                />
              ))}
          </SimpleGrid>
        </Input.Wrapper>
        <SwitchField
          control={control}
          name="billable"
          label="Count in district totals and fees"
          description="Turn this off if the same water is measured again further down. It applies to past months too."
        />
      </div>
    </FormDialog>
  );
}
