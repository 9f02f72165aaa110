import type { ReactNode } from 'react';

export function PushPanel(): ReactNode {
  return null;
}
