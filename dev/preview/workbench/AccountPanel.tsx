import { roleLabels } from '@headgate/domain';
import { type ReactNode, useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Row } from '@/components/ui/Stack';
import { logIn } from '@/services/accountApi';
import { saveSession } from '@/services/sessionStorage';
import { DEMO_PASSWORD, demoAccounts } from '../../accounts';
import { localTokenStore } from '../adapters/localTokenStore';

const accounts = [demoAccounts.lead, demoAccounts.inspector, demoAccounts.viewer, demoAccounts.admin];

export function AccountPanel({ onSignIn }: { onSignIn: () => void }): ReactNode {
  const [error, setError] = useState<Error | null>(null);

  async function signIn(email: string): Promise<void> {
    setError(null);
    const { token, user, districts } = await logIn({ email, password: DEMO_PASSWORD });
    await saveSession(localTokenStore, {
      token,
      profile: { ...user, districts },
      districtId: districts[0]?.id ?? null,
    });
    onSignIn();
  }

  return (
    <>
      <SectionTitle>Sign in as</SectionTitle>
      <Row wrap gap={4}>
        {accounts.map(({ email, role }) => (
          <Chip key={email} label={roleLabels[role]} onPress={() => void signIn(email).catch(setError)} />
        ))}
      </Row>
      <ErrorNotice error={error} />
    </>
  );
}
