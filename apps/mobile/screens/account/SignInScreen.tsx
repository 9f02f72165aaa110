import { credentialsSchema } from '@headgate/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { WelcomeLayout } from '@/components/account/WelcomeLayout';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/contexts/SessionContext';
import { getErrorBody } from '@/services/requestError';

export function SignInScreen(): ReactNode {
  const { signIn } = useSession();
  const [requestError, setRequestError] = useState<Error | null>(null);
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = handleSubmit((credentials) => {
    setRequestError(null);
    return signIn(credentials).catch((error: Error) => {
      if (getErrorBody(error)?.code === 'UNAUTHENTICATED')
        setError('password', { message: 'Wrong e-mail or password' });
      else setRequestError(error);
    });
  });

  return (
    <WelcomeLayout title="Sign in" message="Use the account your district gave you.">
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={requestError} />
      <Button label="Sign in" isLoading={formState.isSubmitting} onPress={submitForm} />
      <Text variant="caption" isCentered>
        Forgot your password? Ask your administrator.
      </Text>
    </WelcomeLayout>
  );
}
