import { type Credentials, credentialsSchema } from '@headgate/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { PasswordField } from '@/components/form/PasswordField';
import { submitForm } from '@/components/form/submitForm';
import { TextField } from '@/components/form/TextField';
import { WelcomeLayout } from '@/components/layout/WelcomeLayout';
import { Notice } from '@/components/ui/Notice';
import { signIn } from '@/services/accountApi';
import { getErrorBody } from '@/services/apiClient';

export function SignInPage({ expiredSessionEmail }: { expiredSessionEmail?: string }): ReactNode {
  useDocumentTitle('Sign in · Headgate');
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: expiredSessionEmail ?? '', password: '' },
  });
  const { errors, isSubmitting } = form.formState;

  function submitCredentials(credentials: Credentials): Promise<void> {
    return signIn(credentials).catch((error: unknown) => {
      if (getErrorBody(error)?.code !== 'UNAUTHENTICATED') throw error;
      form.setError('password', { message: 'Wrong e-mail or password' }, { shouldFocus: true });
    });
  }

  return (
    <WelcomeLayout>
      <form
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          void submitForm(form, submitCredentials);
        }}
      >
        <Stack>
          <div>
            <Title>Sign in</Title>
            <Text size="sm" c="dimmed" mt={6}>
              Set up districts, stations, gates, cameras and users.
            </Text>
          </div>
          {expiredSessionEmail && (
            <Notice tone="primary">Your session has ended. Sign in to continue where you left off.</Notice>
          )}
          <TextField
            control={form.control}
            name="email"
            label="E-mail"
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoFocus={!expiredSessionEmail}
          />
          <PasswordField
            control={form.control}
            name="password"
            label="Password"
            autoComplete="current-password"
            autoFocus={Boolean(expiredSessionEmail)}
          />
          {errors.root && <Notice tone="danger">{errors.root.message}</Notice>}
          <Button type="submit" size="lg" mt="xs" loading={isSubmitting}>
            Sign in
          </Button>
          <Text size="xs" c="dimmed" ta="center">
            No account yet, or locked out? Create an administrator on the server with{' '}
            <code>npm run create-admin</code>.
          </Text>
        </Stack>
      </form>
    </WelcomeLayout>
  );
}
