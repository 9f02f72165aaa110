import { Activity, type ReactNode } from 'react';
import { ConsoleLayout } from '@/components/layout/ConsoleLayout';
import { WelcomeLayout } from '@/components/layout/WelcomeLayout';
import { QueryView } from '@/components/ui/QueryView';
import { BlockerProvider } from '@/contexts/BlockerContext';
import { ProfileProvider } from '@/contexts/SessionContext';
import { useSessionQuery } from '@/hooks/useResources';
import { SignInPage } from '@/pages/SignInPage';

/**
 * Shows the sign-in page at the requested URL, so that a deep link opens after signing in. The console
 * of an expired session is only hidden, so that the same user gets an open form back with its input.
 */
export function SessionGuard(): ReactNode {
  const query = useSessionQuery();
  if (query.data === null) return <SignInPage />;
  if (query.data === undefined) {
    return (
      <WelcomeLayout>
        <QueryView query={query} skeletonHeights={[4]}>
          {() => null}
        </QueryView>
      </WelcomeLayout>
    );
  }

  const { profile, isExpired } = query.data;
  return (
    <BlockerProvider>
      {isExpired && <SignInPage expiredSessionEmail={profile.email} />}
      <Activity key={profile.id} mode={isExpired ? 'hidden' : 'visible'}>
        <ProfileProvider value={profile}>
          <ConsoleLayout />
        </ProfileProvider>
      </Activity>
    </BlockerProvider>
  );
}
