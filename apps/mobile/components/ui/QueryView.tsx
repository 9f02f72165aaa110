import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useLoadError } from '@/hooks/useLoadError';
import { NEEDS_CONNECTION_MESSAGE } from '@/services/requestError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'>;
  /** Omitted where the content may turn out to take no space. */
  skeletonHeights?: readonly number[];
  /** Names content that is only a part of its screen, whose error is then a notice. */
  sectionName?: string;
  /** Omitted where the data is rendered elsewhere. */
  children?: (data: Data) => ReactNode;
}

/** Renders cached or fresh data if there is any, and otherwise a skeleton or the error with a retry. */
export function QueryView<Data>({
  query,
  skeletonHeights,
  sectionName,
  children,
}: QueryViewProps<Data>): ReactNode {
  const queryClient = useQueryClient();
  const error = useLoadError(query);
  if (query.data !== undefined) return children?.(query.data);
  if (!error) return skeletonHeights && <Skeleton heights={skeletonHeights} />;

  // Whatever failed this query has probably failed the screen's other ones too.
  const retryProps = { isLoading: !query.error, onPress: () => void queryClient.invalidateQueries() };
  if (sectionName) {
    return (
      <Notice
        {...retryProps}
        tone="warning"
        icon={CloudOff}
        message={`${sectionName} not loaded. ${error.message}`}
        actionLabel="Retry"
      />
    );
  }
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
      <Button {...retryProps} label="Retry" icon={RotateCw} variant="secondary" isCompact />
    </EmptyState>
  );
}
