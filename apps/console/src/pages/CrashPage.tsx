import { Button } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { WelcomeLayout } from '@/components/layout/WelcomeLayout';
import { EmptyState } from '@/components/ui/EmptyState';

export function CrashPage(): ReactNode {
  return (
    <WelcomeLayout>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title="Something went wrong"
        message="Everything that you saved is safe. Reload the page to continue."
      >
        <Button onClick={() => location.reload()}>Reload</Button>
      </EmptyState>
    </WelcomeLayout>
  );
}
