import { Button } from '@mantine/core';
import { MapPinOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { PageHeader } from '@/components/layout/PageHeader';
import { EmptyState } from '@/components/ui/EmptyState';

export function NotFoundPage(): ReactNode {
  return (
    <>
      <PageHeader overline="Admin console" title="Not found" />
      <EmptyState
        icon={MapPinOff}
        tone="neutral"
        title="Nothing at this address"
        message="It was deleted, or the link is incomplete."
      >
        <Button component={Link} to="/">
          Go to the overview
        </Button>
      </EmptyState>
    </>
  );
}
