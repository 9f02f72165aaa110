import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useScrollProps } from '@/hooks/useScrollProps';

export interface ScreenListProps<Item> extends FlashListProps<Item> {
  /** Leaves room for a `FloatingButton` below the last item. */
  hasFloatingButton?: boolean;
}

/** A long list that is its screen's scroll container. */
export function ScreenList<Item>({ hasFloatingButton, ...props }: ScreenListProps<Item>): ReactNode {
  return (
    <FlashList
      {...useScrollProps({ hasFloatingButton })}
      // Otherwise the list would scroll to hide an item that arrives at the top, such as a new alarm.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
