import type { ReactNode } from 'react';
import { ConsoleLayout } from '@/components/layout/ConsoleLayout';
import { WelcomeLayout } from '@/components/layout/WelcomeLayout';
import { QueryView } from '@/components/ui/QueryView';
import { ProfileProvider } from '@/contexts/SessionContext';
import { useProfileQuery } from '@/hooks/useResources';
import { SignInPage } from '@/pages/SignInPage';

/** Shows the sign-in page at the requested URL, so that a deep link opens after signing in. */
export function SessionGuard(): ReactNode {
  const query = useProfileQuery();
  if (query.data === null) return <SignInPage />;
  return query.data ? (
    <ProfileProvider value={query.data}>
      <ConsoleLayout />
    </ProfileProvider>
  ) : (
    <WelcomeLayout>
      <QueryView query={query} skeletonHeights={[4]}>
        {() => null}
      </QueryView>
    </WelcomeLayout>
  );
}
