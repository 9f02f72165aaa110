import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useScrollProps } from '@/hooks/useScrollProps';
import { Column } from './Stack';

/** Scrolling content of a screen that is not a long list. */
export function ScrollBody({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView {...useScrollProps()} tabIndex={0}>
      <Column>{children}</Column>
    </ScrollView>
  );
}
