import { useMutation } from '@tanstack/react-query';
import Building from 'lucide-react-native/icons/building-2';
import type { ReactNode } from 'react';
import { WelcomeLayout } from '@/components/account/WelcomeLayout';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useProfile, useSession } from '@/contexts/SessionContext';

export function DistrictPickerScreen(): ReactNode {
  const { selectDistrict, refreshProfile, signOut } = useSession();
  const { districts, role } = useProfile();
  const refresh = useMutation({ mutationFn: refreshProfile });
  const signOutButton = <Button label="Sign out" variant="secondary" onPress={signOut} />;

  if (districts.length === 0) {
    const message =
      role === 'admin'
        ? 'Create the first district in the admin console.'
        : 'Ask your administrator to add you to a district.';
    return (
      <WelcomeLayout title="No district yet" message={message}>
        <ErrorNotice error={refresh.error} />
        <Button label="Check again" isLoading={refresh.isPending} onPress={() => refresh.mutate()} />
        {signOutButton}
      </WelcomeLayout>
    );
  }
  return (
    <WelcomeLayout title="Choose a district" message="You can switch later on the Me tab.">
      <ListCard>
        {districts.map(({ id, name }) => (
          <ListRow key={id} icon={Building} tone="primary" title={name} onPress={() => selectDistrict(id)} />
        ))}
      </ListCard>
      {signOutButton}
    </WelcomeLayout>
  );
}
