import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useScrollProps } from '@/hooks/useScrollProps';
import { Column } from './Stack';

interface ScrollBodyProps {
  /** Omits pull to refresh, which on Android takes a downward drag from the map. */
  hasMap?: boolean;
}

/** Scrolling content of a screen that is not a long list. */
export function ScrollBody({ hasMap, children }: PropsWithChildren<ScrollBodyProps>): ReactNode {
  return (
    <ScrollView {...useScrollProps()} {...(hasMap && { refreshControl: undefined })} tabIndex={0}>
      <Column>{children}</Column>
    </ScrollView>
  );
}
