import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '@headgate/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { showToast } from '@/components/ui/Toast';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { StackRouteProps } from '@/navigation/types';
import { changePassword } from '@/services/accountApi';
import { getErrorBody } from '@/services/requestError';

export function ChangePasswordScreen({ navigation }: StackRouteProps<'ChangePassword'>): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(formState.isDirty);
  const { mutate, isPending, error } = useMutation({
    mutationFn: changePassword,
    onSuccess() {
      showToast('Password changed');
      allowLeaving();
      navigation.goBack();
    },
  });
  const fieldError = getErrorBody(error)?.details?.fields?.currentPassword;

  const footer = (
    <>
      {!fieldError && <ErrorNotice error={error} />}
      <Button
        label="Save password"
        isLoading={isPending}
        onPress={handleSubmit((values) => mutate(values))}
      />
    </>
  );
  return (
    <FormScreen title="Change password" subtitle="Your other devices will be signed out" footer={footer}>
      <Card>
        <FormTextField
          control={control}
          name="currentPassword"
          label="Current password"
          isPassword
          autoComplete="current-password"
          error={fieldError}
        />
        <FormTextField
          control={control}
          name="newPassword"
          label="New password"
          isPassword
          autoComplete="new-password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        />
      </Card>
      {discardSheet}
    </FormScreen>
  );
}
