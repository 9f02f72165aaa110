import type { ReactNode } from 'react';
import { Navigate } from 'react-router';
import { SetupChecklist } from '@/components/districts/SetupChecklist';
import { PageHeader } from '@/components/layout/PageHeader';
import { QueryView } from '@/components/ui/QueryView';
import { useSessionQuery } from '@/hooks/useResources';
import { useSelectedDistrict } from '@/hooks/useSelectedDistrict';

export function StartPage(): ReactNode {
  const district = useSelectedDistrict();
  const query = useSessionQuery();
  if (district) return <Navigate to={`/districts/${district.id}`} replace />;
  return (
    <>
      <PageHeader overline="No districts yet" title="Welcome to Headgate" />
      <QueryView query={query} skeletonHeights={[480]}>
        {() => <SetupChecklist stations={[]} gates={[]} cameras={[]} members={[]} />}
      </QueryView>
    </>
  );
}
