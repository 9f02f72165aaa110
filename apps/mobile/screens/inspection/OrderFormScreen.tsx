import {
  addLocalDays,
  DAY_MS,
  type OrderCreate,
  orderCreateSchema,
  noteSchema,
  resolveLocalDateTime,
  toEpochMs,
  toIsoString,
  toLocalDate,
} from '@headgate/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { AssigneeField } from '@/components/inspection/AssigneeField';
import { DueField } from '@/components/inspection/DueField';
import { PointsField } from '@/components/inspection/PointsField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { showToast } from '@/components/ui/Toast';
import { useDistrict } from '@/contexts/SessionContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { StackRouteProps } from '@/navigation/types';
import { createOrder } from '@/services/orderApi';
import { getServerTimeMs } from '@/services/serverClock';
import { generateId } from '@/utils/ids';

const DEFAULT_DUE_TIME = '17:00';

/** The API accepts a past `dueAt`; in this form it is an input error. */
const formSchema = orderCreateSchema.extend({
  note: noteSchema,
  dueAt: orderCreateSchema.shape.dueAt.refine(
    (dueAt) => toEpochMs(dueAt) > getServerTimeMs(),
    'Choose a time in the future',
  ),
});

function getDefaultDueAt(nowMs: number, timeZone: string): string {
  const date = addLocalDays(toLocalDate(nowMs, timeZone), 1);
  return toIsoString(resolveLocalDateTime({ date, time: DEFAULT_DUE_TIME }, timeZone)[0] ?? nowMs + DAY_MS);
}

export function OrderFormScreen({ route, navigation }: StackRouteProps<'OrderForm'>): ReactNode {
  const queryClient = useQueryClient();
  const district = useDistrict();
  const template = route.params?.template;
  const [defaultValues] = useState(() => ({
    // Fixed for the life of the form, so that a repeated save creates one order.
    id: generateId(),
    title: template?.title ?? '',
    pointIds: template?.pointIds ?? [],
    assigneeId: template?.assigneeId ?? '',
    dueAt: getDefaultDueAt(getServerTimeMs(), district.timeZone),
    note: template?.note ?? '',
  }));
  const { control, handleSubmit, formState } = useForm({ resolver: zodResolver(formSchema), defaultValues });
  const { discardSheet, allowLeaving } = useDiscardGuard(formState.isDirty);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (values: OrderCreate) => createOrder(district.id, values),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: [district.id, 'workOrder'] }),
  });

  function saveOrder(values: OrderCreate): void {
    mutate(values, {
      onSuccess({ assigneeName }) {
        showToast(`Order assigned to ${assigneeName}`);
        allowLeaving();
        navigation.popTo('Tabs');
      },
    });
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button label="Assign order" isLoading={isPending} onPress={() => void handleSubmit(saveOrder)()} />
    </>
  );

  return (
    <FormScreen title="New order" subtitle={district.name} footer={footer}>
      <Card>
        <FormTextField control={control} name="title" label="Title" />
        <Controller
          control={control}
          name="assigneeId"
          render={({ field, fieldState }) => (
            <AssigneeField value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
          )}
        />
        <Controller
          control={control}
          name="dueAt"
          render={({ field, fieldState }) => (
            <DueField value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
          )}
        />
      </Card>
      <Card>
        <Controller
          control={control}
          name="pointIds"
          render={({ field, fieldState }) => (
            <PointsField value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
          )}
        />
      </Card>
      <Card>
        <FormTextField control={control} name="note" label="Note (optional)" multiline />
      </Card>
      {discardSheet}
    </FormScreen>
  );
}
