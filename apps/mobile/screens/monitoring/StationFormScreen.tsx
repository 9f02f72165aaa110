import {
  getStationMetrics,
  metricDefinitions,
  pickChangedFields,
  type Station,
  type StationCreate,
  stationFormSchema,
  type StationFormValues,
  stationKindLabels,
  stationKinds,
  toStationFormValues,
} from '@headgate/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { LocationFields, SIGNED_DECIMAL_KEYBOARD } from '@/components/stations/LocationFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Field } from '@/components/ui/Field';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Stack';
import { showToast } from '@/components/ui/Toast';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useDistrict } from '@/contexts/SessionContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useStation } from '@/hooks/useStations';
import type { StackRouteProps } from '@/navigation/types';
import { upsertCachedItems } from '@/services/liveCache';
import { createStation, deleteStation, updateStation } from '@/services/stationApi';

const kindOptions = stationKinds.map((value) => ({ value, label: stationKindLabels[value] }));

export function StationFormScreen({ route, navigation }: StackRouteProps<'StationForm'>): ReactNode {
  const queryClient = useQueryClient();
  const district = useDistrict();
  const stationId = route.params?.stationId;
  const [station] = useState(useStation(stationId).data ?? undefined);
  const form = useForm<StationFormValues, unknown, StationCreate>({
    resolver: zodResolver(stationFormSchema),
    defaultValues: toStationFormValues(station),
  });
  const { control } = form;
  const kindField = useController({ control, name: 'kind' }).field;
  const billableField = useController({ control, name: 'billable' }).field;
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty);

  const { mutate, isPending, error } = useMutation({
    mutationFn: (values: StationCreate) =>
      stationId
        ? updateStation(district.id, stationId, pickChangedFields(values, station ?? {}))
        : createStation(district.id, values),
    onSuccess(savedStation) {
      upsertCachedItems(queryClient, district.id, 'station', [savedStation]);
      showToast('Station saved');
      allowLeaving();
      navigation.goBack();
    },
  });

  async function removeStation(deletedStation: Station): Promise<void> {
    await deleteStation(deletedStation);
    allowLeaving();
    navigation.popToTop();
    await queryClient.invalidateQueries({ queryKey: [district.id, 'station'] });
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label="Save station"
        isLoading={isPending}
        onPress={form.handleSubmit((values) => mutate(values))}
      />
    </>
  );
  return (
    <FormScreen title={stationId ? 'Edit station' : 'New station'} subtitle={district.name} footer={footer}>
      <Card>
        <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
        <LocationFields form={form} />
      </Card>
      <Card>
        <Field label="Measures">
          <ChipGroup
            label="Measures"
            options={kindOptions}
            value={kindField.value}
            onChange={kindField.onChange}
          />
        </Field>
        <Field hint="A reading above a limit raises an alarm. Leave it empty for no alarm.">
          <Row align="flex-start">
            {getStationMetrics(kindField.value).map((metric) => {
              const { limitKey, label, unit } = metricDefinitions[metric];
              return (
                <FormTextField
                  key={metric}
                  control={control}
                  name={limitKey}
                  label={`${label} limit`}
                  unit={unit}
                  fill
                  keyboardType={SIGNED_DECIMAL_KEYBOARD}
                />
              );
            })}
          </Row>
        </Field>
      </Card>
      <Card>
        <ToggleRow
          isStandalone
          title="Count in district totals and fees"
          subtitle="Turn this off if the same water is measured again further down. It applies to past months too."
          isOn={billableField.value}
          onChange={billableField.onChange}
        />
      </Card>
      {station && (
        <ConfirmButton
          label="Delete station"
          title={`Delete ${station.name}?`}
          message="Its gates and cameras are deleted too, and its device key stops working. Past water use, fees, events and inspections are kept."
          onConfirm={() => removeStation(station)}
        />
      )}
      {discardSheet}
    </FormScreen>
  );
}
