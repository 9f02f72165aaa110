import { type Role, type User, userCreateSchema } from '@headgate/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormDialog } from '@/components/form/FormDialog';
import { MultiSelectField } from '@/components/form/optionFields';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { useProfile } from '@/contexts/SessionContext';
import { useSelectedDistrict } from '@/hooks/useSelectedDistrict';
import { userApi } from '@/services/resourceApi';
import { AssignedPasswordField } from './AssignedPasswordField';
import { RoleField } from './RoleField';

/** `password` is absent when an existing user is edited. */
const formSchema = userCreateSchema
  .partial({ password: true })
  .refine(({ role, districtIds }) => role === 'admin' || districtIds.length > 0, {
    path: ['districtIds'],
    message: 'Choose at least one district',
  });

export function UserDialog({ user, defaultRole = 'viewer' }: { user?: User; defaultRole?: Role }): ReactNode {
  const profile = useProfile();
  const district = useSelectedDistrict();
  const {
    displayName = '',
    email = '',
    role = defaultRole,
    districtIds = district ? [district.id] : [],
  } = user ?? {};
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName, email, role, districtIds, ...(!user && { password: '' }) },
  });
  const { control } = form;
  const isAdministrator = useWatch({ control, name: 'role' }) === 'admin';
  return (
    <FormDialog
      form={form}
      title={user ? 'Edit user' : 'New user'}
      width={680}
      saveLabel="Save user"
      successMessage="User saved"
      onSave={(values) => userApi.save(values, user)}
    >
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        <TextField control={control} name="displayName" label="Name" />
        <TextField control={control} name="email" label="E-mail" inputMode="email" autoCapitalize="none" />
      </SimpleGrid>
      <RoleField control={control} name="role" label="Role" />
      {user?.id === profile.id && !isAdministrator && (
        <Notice tone="warning">
          This is your own account. You lose access to the console when you save.
        </Notice>
      )}
      {!isAdministrator && (
        <MultiSelectField
          control={control}
          name="districtIds"
          label="Districts"
          description={district ? undefined : 'There are none yet. Add one under Districts first.'}
          options={profile.districts.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {!user && <AssignedPasswordField control={control} name="password" label="Password" />}
    </FormDialog>
  );
}
