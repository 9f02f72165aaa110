import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { ScreenList, type ScreenListProps } from './ScreenList';
import { Column } from './Stack';

interface PagedListProps<Item> extends ScreenListProps<Item> {
  query: UseInfiniteQueryResult;
}

/** A `ScreenList` that loads the next page of `query` near its end. */
export function PagedList<Item>({ query, ...props }: PagedListProps<Item>): ReactNode {
  // Cancelling a running refetch would lose the change that caused it.
  const loadNextPage = (): void => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }));
  const footer = (
    <Column>
      <ErrorNotice error={query.isFetchNextPageError ? query.error : null} />
      <Button
        label="Show more"
        variant="secondary"
        isCompact
        isLoading={query.isFetchingNextPage}
        onPress={loadNextPage}
      />
    </Column>
  );
  return (
    <ScreenList
      {...props}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      ListFooterComponent={query.hasNextPage ? footer : null}
    />
  );
}
