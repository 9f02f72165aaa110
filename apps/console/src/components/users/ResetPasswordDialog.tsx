import { type User, userCreateSchema } from '@headgate/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormDialog } from '@/components/form/FormDialog';
import { Notice } from '@/components/ui/Notice';
import { userApi } from '@/services/resourceApi';
import { AssignedPasswordField } from './AssignedPasswordField';

const formSchema = userCreateSchema.pick({ password: true });

export function ResetPasswordDialog({ user }: { user: User }): ReactNode {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { password: '' } });
  return (
    <FormDialog
      form={form}
      title="Reset password"
      subtitle={`${user.displayName} · ${user.email}`}
      saveLabel="Reset password"
      successMessage="Password reset"
      onSave={(values) => userApi.update(user.id, values)}
    >
      <AssignedPasswordField control={form.control} name="password" label="New password" />
      <Notice tone="warning">
        Their phones are signed out and get no alerts until they sign in again. Unsent check-ins are kept.
      </Notice>
    </FormDialog>
  );
}
