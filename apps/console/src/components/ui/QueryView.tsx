import { formatShortTime } from '@headgate/domain';
import { Box, Button, Skeleton, Stack, UnstyledButton } from '@mantine/core';
import { useQueryClient } from '@tanstack/react-query';
import { CloudOff, WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import type { QueryState } from '@/hooks/useResources';
import { getServerTimeMs } from '@/services/apiClient';
import { BROWSER_TIME_ZONE } from '@/utils/locale';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import classes from './ui.module.css';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeletonHeights: readonly number[];
  /** The district's zone, if the data belongs to one district. */
  timeZone?: string;
  children: (data: Data) => ReactNode;
}

/** Renders the data, with its age if a refresh failed; without data, a skeleton or the error. */
export function QueryView<Data>({
  query,
  skeletonHeights,
  timeZone = BROWSER_TIME_ZONE,
  children,
}: QueryViewProps<Data>): ReactNode {
  const queryClient = useQueryClient();
  // Reading `dataUpdatedAt` subscribes the page to every poll, also to one that changes no data.
  const { data, error, dataUpdatedAt } = query;
  const refetchQueries = (): Promise<void> => queryClient.invalidateQueries();

  if (data !== undefined) {
    const retryButton = (
      <UnstyledButton fz="inherit" fw={600} h={44} px={8} my={-10} onClick={refetchQueries}>
        Retry
      </UnstyledButton>
    );
    return (
      <>
        {error && (
          <Box bg="var(--surface)" bdrs="var(--radius-notice)">
            <Notice tone="warning" icon={WifiOff} action={retryButton}>
              Offline, data from{' '}
              {formatShortTime(getServerTimeMs(dataUpdatedAt), getServerTimeMs(), timeZone)}
            </Notice>
          </Box>
        )}
        {children(data)}
      </>
    );
  }
  return error ? (
    <EmptyState icon={CloudOff} tone="warning" title="Could not load" message={error.message}>
      <Button variant="secondary" onClick={refetchQueries}>
        Retry
      </Button>
    </EmptyState>
  ) : (
    <Stack role="progressbar" aria-label="Loading" gap="sm">
      {skeletonHeights.map((height, index) => (
        <Skeleton key={index} className={classes.skeleton} height={height} />
      ))}
    </Stack>
  );
}
