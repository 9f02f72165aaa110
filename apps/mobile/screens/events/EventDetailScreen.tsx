import type { ReactNode } from 'react';

export function EventDetailScreen(): ReactNode {
  return null;
}
