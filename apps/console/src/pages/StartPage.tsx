import type { ReactNode } from 'react';
import { Navigate } from 'react-router';
import { SetupChecklist } from '@/components/districts/SetupChecklist';
import { PageHeader } from '@/components/layout/PageHeader';
import { useSelectedDistrict } from '@/hooks/useSelectedDistrict';

export function StartPage(): ReactNode {
  const district = useSelectedDistrict();
  if (district) return <Navigate to={`/districts/${district.id}`} replace />;
  return (
    <>
      <PageHeader overline="No districts yet" title="Welcome to Headgate" />
      <SetupChecklist stations={[]} gates={[]} cameras={[]} members={[]} />
    </>
  );
}
