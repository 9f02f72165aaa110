import { type District, formatLocalDate } from '@headgate/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { SimpleGrid } from '@mantine/core';
import { range } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormDialog } from '@/components/form/FormDialog';
import { SelectField } from '@/components/form/optionFields';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { districtApi } from '@/services/resourceApi';
import { feeRateFormSchema } from './districtForms';
import { formatMonth, getCurrentMonth, listLaterRates } from './months';

const monthOptions = range(1, 12).map((monthNumber) => {
  const value = String(monthNumber).padStart(2, '0');
  return { value, label: formatLocalDate(`2000-${value}-01`, 'MMMM') };
});

export function FeeRateDialog({ district }: { district: District }): ReactNode {
  const currentMonth = getCurrentMonth(district.timeZone);
  const currentYear = parseInt(currentMonth);
  const yearOptions = range(currentYear + 3, currentYear - 10).map((year) => ({
    value: String(year),
    label: String(year),
  }));
  const form = useForm({
    resolver: zodResolver(feeRateFormSchema),
    defaultValues: { feeRatePerM3: '', year: String(currentYear), month: currentMonth.slice(5) },
  });
  const { control } = form;
  const startMonth = useWatch({ control, name: ['year', 'month'] }).join('-');
  const endMonth = listLaterRates(district.feeRates, startMonth)[0]?.effectiveMonth;
  const isBackdated = startMonth < currentMonth;
  const unit = `${district.currency} per m³`;

  return (
    <FormDialog
      form={form}
      title="Change fee rate"
      subtitle={`${district.name} · now ${district.feeRatePerM3} ${unit}`}
      saveLabel="Save rate"
      successMessage="Fee rate saved"
      onSave={(values) => districtApi.update(district.id, values)}
    >
      <TextField control={control} name="feeRatePerM3" label="New rate" unit={unit} inputMode="decimal" />
      <SimpleGrid cols={2} spacing="sm">
        <SelectField control={control} name="month" label="From month" options={monthOptions} />
        <SelectField control={control} name="year" label="Year" options={yearOptions} />
      </SimpleGrid>
      <Notice tone={isBackdated ? 'warning' : 'primary'}>
        Applies from 1 {formatMonth(startMonth)}
        {endMonth && ` until the next change in ${formatMonth(endMonth)}`}.
        {isBackdated && ' This changes the fees of months that have already ended.'} Earlier months keep their
        rate.
      </Notice>
    </FormDialog>
  );
}
