import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { useSession } from '@/contexts/SessionContext';
import { useNotifications } from '@/hooks/useNotifications';
import { DistrictPickerScreen } from '@/screens/account/DistrictPickerScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { createQueryClient, getPersistOptions } from '@/services/queryCache';
import type { Session } from '@/services/sessionStorage';
import { DistrictNavigator } from './DistrictNavigator';

function SignedInApp({ session: { profile, districtId } }: { session: Session }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={getPersistOptions(profile.id)}>
      {/* The key closes every screen and dialog of the previous district. */}
      {districtId ? <DistrictNavigator key={districtId} /> : <DistrictPickerScreen />}
    </PersistQueryClientProvider>
  );
}

export function RootNavigator(): ReactNode {
  const { session } = useSession();
  useNotifications();
  useEffect(() => hideSplashScreen(), []);
  return session ? <SignedInApp key={session.profile.id} session={session} /> : <SignInScreen />;
}
