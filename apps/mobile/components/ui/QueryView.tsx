import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { NEEDS_CONNECTION_MESSAGE } from '@/services/requestError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  skeletonHeights: readonly number[];
  children: (data: Data) => ReactNode;
}

/** Renders cached or fresh data if there is any, and otherwise a skeleton or the error with a retry. */
export function QueryView<Data>({
  query: { data, error, refetch },
  skeletonHeights,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (data !== undefined) return children(data);
  if (!error) return <Skeleton heights={skeletonHeights} />;
  const isOffline = error.message === NEEDS_CONNECTION_MESSAGE;
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={isOffline ? NEEDS_CONNECTION_MESSAGE : 'Could not load'}
      message={
        isOffline ? 'This is not saved on your phone yet. It loads when you are back online.' : error.message
      }
    >
      <Button label="Try again" variant="secondary" isCompact onPress={() => refetch()} />
    </EmptyState>
  );
}
