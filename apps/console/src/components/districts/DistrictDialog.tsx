import type { District } from '@headgate/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { FormDialog } from '@/components/form/FormDialog';
import { AutocompleteField } from '@/components/form/optionFields';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { districtApi } from '@/services/resourceApi';
import { BROWSER_TIME_ZONE, currencyCodes, describeCurrency, timeZoneNames } from '@/utils/locale';
import { districtFormSchema } from './districtForms';

export function DistrictDialog({ district }: { district?: District }): ReactNode {
  const navigate = useNavigate();
  const { name = '', timeZone = BROWSER_TIME_ZONE, currency = '', feeRatePerM3 = '' } = district ?? {};
  const form = useForm({
    resolver: zodResolver(districtFormSchema),
    defaultValues: { name, timeZone, currency, feeRatePerM3 },
  });
  const { control } = form;
  const { dirtyFields } = form.formState;
  return (
    <FormDialog
      form={form}
      title={district ? 'Edit district' : 'New district'}
      saveLabel="Save district"
      successMessage="District saved"
      onSave={(values) => districtApi.save(values, district)}
      onSuccess={district ? undefined : ({ id }) => navigate(`/districts/${id}`)}
    >
      <TextField control={control} name="name" label="Name" />
      <AutocompleteField
        control={control}
        name="timeZone"
        label="Time zone"
        description="Where the canals are. Days, months and all times in the app follow it."
        suggestions={timeZoneNames}
      />
      {district && dirtyFields.timeZone && (
        <Notice tone="warning">
          Past daily volumes and fees are recalculated for the new midnight. Dispatch plans keep their moment
          in time, so their clock times change.
        </Notice>
      )}
      <AutocompleteField
        control={control}
        name="currency"
        label="Currency"
        placeholder="Name or code"
        suggestions={currencyCodes}
        describeValue={describeCurrency}
      />
      {district && dirtyFields.currency && (
        <Notice tone="warning">
          All fees, past ones too, are shown in the new currency. Amounts are not converted.
        </Notice>
      )}
      {!district && (
        <TextField
          control={control}
          name="feeRatePerM3"
          label="Fee rate"
          unit="per m³"
          inputMode="decimal"
          description="Enter 0 if water is not billed. You can set a new rate from any month."
        />
      )}
    </FormDialog>
  );
}
