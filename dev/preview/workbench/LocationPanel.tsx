import type { ReactNode } from 'react';

export function LocationPanel(): ReactNode {
  return null;
}
