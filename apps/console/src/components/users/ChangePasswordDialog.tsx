import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '@headgate/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormDialog } from '@/components/form/FormDialog';
import { PasswordField } from '@/components/form/PasswordField';
import { changePassword } from '@/services/accountApi';

export function ChangePasswordDialog(): ReactNode {
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  return (
    <FormDialog
      form={form}
      title="Change password"
      saveLabel="Save password"
      successMessage="Password changed"
      onSave={changePassword}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        description={`At least ${MIN_PASSWORD_LENGTH} characters. Your other devices are signed out.`}
      />
    </FormDialog>
  );
}
